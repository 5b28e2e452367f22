import { nanoid } from '@reduxjs/toolkit';
import { indexById } from '../../src/domain/collections';
import { computeDailyTotals } from '../../src/domain/dailyTotals';
import { createSession } from '../../src/domain/studyTime';

export function buildSession({ date, skillId = 'steps', seconds = 60, ...fields }) {
  const startedAt = new Date(`${date}T08:00`).toISOString();
  return createSession({ id: nanoid(), skillId, date, startedAt, seconds, ...fields });
}

export function buildRound(fields) {
  return { id: nanoid(), stepId: 'step', phase: 1, recalled: true, responseMs: 1000, ...fields };
}

export function buildGoal(fields) {
  return {
    title: 'Open calls without a script',
    horizon: 'short',
    status: 'active',
    skillIds: [],
    ...fields,
  };
}

/** Returns the daily totals of the logs, by date. */
export function buildTotals({ sessions = [], rounds = [] }) {
  return indexById(computeDailyTotals({ sessions, rounds }));
}
