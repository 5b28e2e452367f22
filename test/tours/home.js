import { scrollPage } from '../support/scrollPage';
import { waitForStillPage } from '../support/waitForStillPage';
import { pickRepliesToEnd } from './practice';

/** Makes the browser answer the notification permission request with `permission`. */
function setNotificationPermission(page, permission) {
  return page.evaluate(value => {
    window.Notification = { permission: value, requestPermission: async () => value };
  }, permission);
}

export const homeTours = [
  {
    name: 'home-first-day',
    data: 'empty',
    async run(app, capture) {
      const { t } = app;
      await capture('home');
      await scrollPage(app.page);
      await capture('home-end');
      await app.tap(t('home:goals.setFirst'));
      await app.tap(t('action.save'));
      await capture('goal-error');
      await app.fill(t('goals:editor.title'), t('situation:aim.1'));
      await app.tap(t('skill.situation'));
      await app.tap(t('action.save'));
      await app.tap(t('home:suggestion.firstFlow.action'));
      await pickRepliesToEnd(app);
      await app.tap(t('action.save'));
      await app.goBack();
      await capture('home-after-first-flow');
      await app.tap(t('home:goals.all'));
      await app.tap(t('goals:status.done'));
      await capture('no-done-goals');
    },
  },
  {
    name: 'home',
    data: 'filled',
    async run(app, capture) {
      const { t } = app;
      await capture('home');
      await scrollPage(app.page);
      await capture('home-goals');
      await app.tap(t('home:goals.closed'));
      await waitForStillPage(app.page);
      await scrollPage(app.page);
      await capture('closed-goals');
      await app.tap(t('home:goals.all'));
      await capture('active-goals');
      await app.tap(t('goals:status.done'));
      await app.tap(app.getByTestId('goal-card').getByRole('button').first());
      await capture('goal-editor');
      await app.tap(t('action.delete'));
      await capture('delete-sheet');
      await app.tap(t('action.cancel'));
      await app.tap(t('action.save'));
      await app.goBack();
      await app.tap(t('course.meeting'));
      await capture('home-other-course');
      await app.tap(t('course.appointment'));
    },
  },
  {
    name: 'reminders',
    data: 'empty',
    async run(app, capture) {
      const { t } = app;
      await app.tap(t('tab.Settings'));
      await app.tap(new RegExp(`^${t('reminders:title')}`));
      await capture('reminders');
      await setNotificationPermission(app.page, 'denied');
      await app.tap(t('reminders:daily.title'));
      await capture('permission-refused');
      await setNotificationPermission(app.page, 'granted');
      await app.tap(t('reminders:daily.title'));
      await app.tap(t('reminders:weekly.title'));
      await capture('reminders-on');
    },
  },
];
