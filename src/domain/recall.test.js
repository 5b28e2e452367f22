import { buildRound, buildTotals } from '../../test/support/studyRecords';
import { listMostMissed, summarizeProgress, summarizeRecall } from './recall';

const TODAY = '2027-01-08';

const buildRoundTotals = rounds =>
  buildTotals({ rounds: rounds.map(fields => buildRound({ date: TODAY, ...fields })) });

describe('summarizeRecall', () => {
  test('averages the response time over recalled rounds only', () => {
    const totals = buildRoundTotals([
      { responseMs: 1000 },
      { responseMs: 2000 },
      { recalled: false, responseMs: 3000 },
    ]);

    expect(summarizeRecall(totals, [TODAY])).toEqual({
      roundCount: 3,
      recallRate: 2 / 3,
      responseSeconds: 1.5,
    });
  });

  test('has a rate of 0 and no response time when every round is missed', () => {
    expect(summarizeRecall(buildRoundTotals([{ recalled: false }]), [TODAY])).toMatchObject({
      recallRate: 0,
      responseSeconds: null,
    });
  });
});

describe('summarizeProgress', () => {
  test('starts at the first week with a round and leaves a gap for an idle week', () => {
    const totals = buildRoundTotals([
      { date: '2026-12-27', recalled: false },
      { date: '2027-01-04' },
    ]);

    expect(summarizeProgress(totals, TODAY, 12).weeks).toMatchObject([
      { weekStart: '2026-12-21', recallRate: 0 },
      { weekStart: '2026-12-28', recallRate: null },
      { weekStart: '2027-01-04', recallRate: 1 },
    ]);
  });

  test('leaves out rounds before the first Monday of the period', () => {
    const totals = buildRoundTotals([{ date: '2026-12-13' }, { date: '2026-12-14' }]);

    expect(summarizeProgress(totals, TODAY, 4).overall.roundCount).toBe(1);
  });

  test('separates the phases', () => {
    const { phases } = summarizeProgress(
      buildRoundTotals([{ phase: 1 }, { phase: 4, recalled: false }]),
      TODAY,
      4,
    );

    expect(phases.map(phase => phase.recallRate)).toEqual([1, null, null, 0, null]);
  });
});

describe('listMostMissed', () => {
  const statsByStepId = {
    solid: { missCount: 0, roundCount: 9, recentMisses: {} },
    occasional: { missCount: 2, roundCount: 20, recentMisses: { [TODAY]: 2 } },
    frequent: { missCount: 2, roundCount: 3, recentMisses: {} },
    worst: { missCount: 7, roundCount: 30, recentMisses: { '2026-12-01': 3 } },
    deleted: { missCount: 99, roundCount: 99, recentMisses: {} },
  };
  const replies = ['unpractised', 'solid', 'occasional', 'frequent', 'worst'].map(stepId => ({
    stepId,
  }));
  const listStepIds = options =>
    listMostMissed({ replies, statsByStepId, limit: 5, ...options }).map(
      ({ reply }) => reply.stepId,
    );

  test('orders the missed replies by misses, then by fewest rounds', () => {
    expect(listStepIds()).toEqual(['worst', 'frequent', 'occasional']);
  });

  test('stops at the limit', () => {
    expect(listStepIds({ limit: 1 })).toEqual(['worst']);
  });

  test('counts only the misses on recentDates', () => {
    expect(listStepIds({ recentDates: [TODAY] })).toEqual(['occasional']);
  });
});
