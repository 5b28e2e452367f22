import { getIndustry } from '../../src/content/industries';
import { listMindsetPillars } from '../../src/content/mindset';
import { getTheoryPages } from '../../src/content/theory';
import en from '../../dev/samples/text.en.json';
import ja from '../../dev/samples/text.ja.json';
import { installFakeVoice } from '../support/installFakeVoice';

const SAMPLE_PRODUCTS = { en: en.products, ja: ja.products };
const UNENDING_UTTERANCE_MS = 600_000;
const OVERLONG_READING_MS = 250 * 60_000;

function scrollToText(app, text) {
  return app
    .getText(text)
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'start' }));
}

/** Moves Date.now forward. Unlike page.clock, it leaves timers and animation frames native. */
function advanceDate(page, milliseconds) {
  return page.evaluate(offsetMs => {
    const getTimestamp = Date.now;
    Date.now = () => getTimestamp() + offsetMs;
  }, milliseconds);
}

export const studyTours = [
  {
    name: 'primer',
    data: 'empty',
    async run(app, capture) {
      const { t } = app;
      await app.openFromLearn('skill.industry');
      await capture('industries');
      await app.tap(t('screen.reviewQueue'));
      await capture('review-queue');
      await app.tap(t('industry:queue.chooseReading'));
      await app.tap(app.getByTestId('industry-item').first());
      await capture('industry');
      await app.tap(app.getByTestId('book-card').first());
      await capture('primer-detail');
      await app.tap(t('action.start'));
      await capture('primer');
      await scrollToText(app, t('industry:primer.terms'));
      await capture('primer-terms');
      await app.tap(t('industry:timer.pause'));
      await scrollToText(app, t('industry:primer.firstQuestions'));
      await capture('primer-paused');
      await app.tap(t('industry:timer.finish'));
      await capture('quiz');
      for (let count = 0; count < 4; count += 1) await app.tap(t('industry:quiz.understand'));
      await capture('full-score');
    },
  },
  {
    name: 'book-timer',
    data: 'filled',
    async run(app, capture) {
      const { t } = app;
      await app.openFromLearn('skill.industry');
      await app.tap(getIndustry(app.language, 'real-estate').name);
      await app.tap(app.getByTestId('book-card').last());
      await capture('book');
      await app.tap(t('action.start'));
      await advanceDate(app.page, OVERLONG_READING_MS);
      await app.getText(/^4:1\d:\d\d$/).waitFor();
      await capture('timer');
      await app.goBack();
      await app.goBack();
      await app.tap(app.getByTestId('book-card').first());
      await app.tap(t('action.start'));
      await capture('timer-in-use-sheet');
      await app.tap(t('action.cancel'));
      await app.goBack();
      await app.goBack();
      await capture('industries');
      await app.goBack();
      await capture('banner');
      await app.tap(t('industry:banner.pause'));
      await app.tap(t('industry:timer.open'));
      await app.tap(t('industry:timer.finish'));
      await capture('long-timer-sheet');
      await app.tap(t('industry:longTimer.shorten'));
      await app.fill(t('industry:shorten.minutes'), '999');
      await app.tap(t('action.save'));
      await capture('shorten');
    },
  },
  {
    name: 'quiz',
    data: 'filled',
    async run(app, capture) {
      const { t } = app;
      await app.openFromLearn('skill.industry');
      await app.tap(getIndustry(app.language, 'saas').name);
      await capture('industry');
      await app.tap(app.getByTestId('book-card').first());
      await capture('book');
      await app.tap(t('industry:quiz.title'));
      await app.tap(t('industry:quiz.dontUnderstand'));
      await app.tap(t('industry:quiz.explanation'));
      await capture('explanation');
      for (let count = 0; count < 3; count += 1) await app.tap(t('industry:quiz.understand'));
      await capture('result');
      await app.tap(t('screen.reviewQueue'));
      await capture('review-queue');
      await app.tap(t('industry:quiz.understand'));
    },
  },
  {
    name: 'order-steps',
    data: 'filled',
    async run(app, capture) {
      const { t } = app;
      await app.openFromLearn('skill.steps');
      await capture('first-step');
      await app.tap(t('steps:deeper'));
      await capture('deeper');
      for (let count = 0; count < 4; count += 1) await app.tap(t('action.next'));
      await capture('last-step');
      await app.tap(t('course.meeting'));
      await capture('meeting');
      await app.page
        .getByRole('heading', { name: t('steps:pitfalls') })
        .evaluate(element => element.scrollIntoView());
      await capture('pitfalls');
    },
  },
  {
    name: 'first-product',
    data: 'empty',
    prepare: app => installFakeVoice(app.page, { hasVoice: false }),
    async run(app, capture) {
      const { t } = app;
      const [{ name, summary }] = SAMPLE_PRODUCTS[app.language];
      await app.openFromLearn('skill.product');
      await capture('list');
      await app.tap(t('products:add'));
      await app.tap(t('action.save'));
      await capture('editor-error');
      await app.fill(t('products:editor.name'), name);
      await app.tap(t('action.save'));
      await app.tap(name);
      await capture('week-1');
      await app.tap(t('products:week.1.action'));
      await app.fill(t('products:summary.label'), summary.slice(0, 30));
      await capture('summary');
      await app.fill(t('products:summary.label'), summary);
      await app.tap(t('action.save'));
      await app.tap(t('products:week.2.action'));
      await capture('player-without-voice');
    },
  },
  {
    name: 'products',
    data: 'filled',
    prepare: app => installFakeVoice(app.page, { durationMs: UNENDING_UTTERANCE_MS }),
    async run(app, capture) {
      const { t } = app;
      const { summary } = SAMPLE_PRODUCTS[app.language][1];
      await app.openFromLearn('skill.product');
      await capture('list');
      await app.tap(app.getByTestId('product-card').filter({ hasText: t('products:stage.2') }));
      await capture('week-2');
      await app.tap(t('products:week.2.action'));
      await capture('player');
      await app.tap(t('products:read.confirm'));
      await capture('read-logged');
      await app.tap(t('action.done'));
      await app.goBack();
      await app.tap(app.getByTestId('product-card').filter({ hasText: t('products:stage.3') }));
      await capture('week-3');
      await app.tap(t('products:summary.edit'));
      const storedSummary = await app.getField(t('products:summary.label')).inputValue();
      await app.goBack();
      await app.tap(t('products:week.3.action'));
      await app.fill(t('products:recite.label'), summary.split(/[,、]/)[0]);
      await capture('recite');
      await app.tap(t('products:recite.check'));
      await capture('missed-words');
      await app.tap(t('products:recite.again'));
      await app.fill(t('products:recite.label'), storedSummary.slice(3));
      await app.tap(t('products:recite.check'));
      await capture('passed');
      await app.tap(t('action.done'));
      await scrollToText(app, t('products:weekStatus.complete', { week: 3 }));
      await capture('done');
      await app.tap(t('products:editor.editTitle'));
      await app.tap(t('action.delete'));
      await capture('delete-sheet');
    },
  },
  {
    name: 'foundations',
    data: 'filled',
    async run(app, capture) {
      const { t, language } = app;
      const { name } = getTheoryPages(language).salesOs.layers[1];
      await app.openFromLearn('screen.mindset');
      await capture('mindset');
      await app.tap(listMindsetPillars(language)[1].title);
      await capture('second-pillar');
      await app.goBack();
      await app.tap(t('screen.salesSkill'));
      await capture('sales-skill');
      await scrollToText(app, t('mindset:readNext'));
      await capture('sales-skill-end');
      await app.tap(t('screen.salesOs'));
      await capture('sales-os');
      await app.tap(name);
      await capture('layer-sheet');
      await app.tap(t('action.cancel'));
      await scrollToText(app, t('mindset:layerHeading', { level: 2, name }));
      await capture('layer');
    },
  },
];
