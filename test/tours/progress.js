import { scrollPage } from '../support/scrollPage';

export const progressTours = [
  {
    name: 'progress-empty',
    data: 'empty',
    async run(app, capture) {
      const { t } = app;
      await app.tap(t('screen.progress'));
      await capture('progress');
      await app.goBack();
      await app.tap(t('review:title'));
      await capture('review');
      await app.tap(t('review:past.title'));
      await capture('past-reviews');
      await app.goBack();
      await app.goBack();
      await app.tap(t('screen.studyLog'));
      await capture('study-log');
      await app.tap(t('studyLog:add'));
      await app.tap(t('action.save'));
      await capture('session-error');
    },
  },
  {
    name: 'progress',
    data: 'filled',
    async run(app, capture) {
      const { t } = app;
      await app.tap(t('screen.progress'));
      await capture('progress');
      await app.tap(t('progress:period.weeks', { value: 26 }));
      await app.tap(t('progress:metric.responseSeconds'));
      await capture('response-time');
      await scrollPage(app.page);
      await capture('most-missed');
      await app.tap(app.getByTestId('most-missed-reply').first());
      await app.goBack();
      await app.goBack();
      await app.tap(t('screen.studyLog'));
      await capture('study-log');
      await app.tap(t('studyLog:previousMonth'));
      await app.tap(app.getByTestId('session-row').first());
      await capture('session-editor');
      await app.tap(t('action.delete'));
      await capture('delete-sheet');
      await app.tap(t('action.cancel'));
      await app.tap(t('action.save'));
    },
  },
  {
    name: 'weekly-review',
    data: 'filled',
    async run(app, capture) {
      const { t } = app;
      await app.tap(t('review:title'));
      await capture('review');
      await scrollPage(app.page);
      await capture('review-goals');
      await app.fill(t('review:reflection.label'), t('situation:aim.4'));
      await scrollPage(app.page);
      await capture('reflection');
      await app.tap(t('review:past.title'));
      await capture('past-reviews');
      await app.goBack();
      await app.tap(t('action.save'));
      await capture('home-after-review');
    },
  },
];
