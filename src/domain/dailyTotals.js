// One record per date, kept beside the session and round logs so that summaries never read them:
// { id: date, secondsBySkill: { [skillId]: n }, roundsByPhase: { [phase]: RoundTotals } }.
// `RoundTotals.responseMs` is the sum over recalled rounds only.
import { sumBy } from './collections';

const EMPTY_ROUND_TOTALS = { count: 0, recalledCount: 0, responseMs: 0 };

function ensureDay(totalsByDate, date) {
  totalsByDate[date] ??= { id: date, secondsBySkill: {}, roundsByPhase: {} };
  return totalsByDate[date];
}

function accumulateSession(totalsByDate, session, sign) {
  const { secondsBySkill } = ensureDay(totalsByDate, session.date);
  secondsBySkill[session.skillId] = (secondsBySkill[session.skillId] ?? 0) + sign * session.seconds;
  if (secondsBySkill[session.skillId] === 0) delete secondsBySkill[session.skillId];
  removeDayIfEmpty(totalsByDate, session.date);
}

function accumulateRound(totalsByDate, round, sign) {
  const { roundsByPhase } = ensureDay(totalsByDate, round.date);
  roundsByPhase[round.phase] ??= { ...EMPTY_ROUND_TOTALS };
  const totals = roundsByPhase[round.phase];
  totals.count += sign;
  if (round.recalled) {
    totals.recalledCount += sign;
    totals.responseMs += sign * round.responseMs;
  }
  if (totals.count === 0) delete roundsByPhase[round.phase];
  removeDayIfEmpty(totalsByDate, round.date);
}

function removeDayIfEmpty(totalsByDate, date) {
  const { secondsBySkill, roundsByPhase } = totalsByDate[date];
  if (Object.keys(secondsBySkill).length + Object.keys(roundsByPhase).length === 0) {
    delete totalsByDate[date];
  }
}

/** Mutates `totalsByDate` to add (`sign` 1) or subtract (-1) `records` of the log `table`. */
export function accumulateLog(totalsByDate, table, records, sign = 1) {
  const accumulateRecord = table === 'sessions' ? accumulateSession : accumulateRound;
  records.forEach(record => accumulateRecord(totalsByDate, record, sign));
}

/** Returns the daily totals records of complete logs. */
export function computeDailyTotals({ sessions, rounds }) {
  const totalsByDate = {};
  accumulateLog(totalsByDate, 'sessions', sessions);
  accumulateLog(totalsByDate, 'rounds', rounds);
  return Object.values(totalsByDate);
}

/** Returns the seconds studied on `dates`, in one skill or, without `skillId`, in all. */
export function sumStudySeconds(totalsByDate, dates, skillId) {
  return sumBy(dates, date => {
    const secondsBySkill = totalsByDate[date]?.secondsBySkill ?? {};
    return skillId ? (secondsBySkill[skillId] ?? 0) : sumBy(Object.values(secondsBySkill), Number);
  });
}
