import { createI18n } from '../../src/i18n/createI18n';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

/** Operates the app in Chromium as a user does: by role and accessible name. */
export class AppDriver {
  constructor(page, appUrl, language) {
    this.page = page;
    this.appUrl = appUrl;
    this.language = language;
    this.t = createI18n(language).t;
  }

  /** Loads the app. `sample` and `backend` are its query parameters; `server` is that fixture. */
  async load({ server, ...query } = {}) {
    await this.page.goto(`${server?.appUrl ?? this.appUrl}?${new URLSearchParams(query)}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: 120_000 });
    await this.page.evaluate(() => document.fonts.ready);
    await this.waitForContent();
  }

  /** Loads the app and, unless it has sample data, finishes onboarding. */
  async open(options = {}) {
    await this.load(options);
    if (!options.sample) await this.tap(this.t('onboarding:getStarted'));
    await this.getControl(this.t('tab.Learn')).waitFor();
    await this.waitForContent();
  }

  /** Locates the controls with the accessible name `name`: a whole string or a RegExp. */
  getControl(name) {
    return CONTROL_ROLES.map(role => this.page.getByRole(role, { name, exact: true })).reduce(
      (union, locator) => union.or(locator),
    );
  }

  /** Locates visible text: a whole string or a RegExp. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getField(label) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Taps a locator, or the first control with that name. */
  tap(target) {
    const isName = typeof target === 'string' || target instanceof RegExp;
    return this.click(isName ? this.getControl(target).first() : target);
  }

  async click(locator) {
    await locator.click();
    await this.waitForContent();
  }

  /** Waits for the content that a page or sheet mounts after its first paint. */
  waitForContent() {
    return this.page.getByTestId('pending-content').first().waitFor({ state: 'detached' });
  }

  fill(label, text) {
    return this.getField(label).fill(text);
  }

  goBack() {
    return this.tap(this.t('action.back'));
  }

  /** Opens a drill or page from the Learn tab by its translation key. */
  async openFromLearn(key) {
    await this.tap(this.t('tab.Learn'));
    await this.tap(this.t(key));
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }
}
