import { sortBy } from '../../domain/collections';

/** Returns one `{ id: date, sessions }` per date. Dates and their sessions are newest first. */
export function groupByDate(sessions) {
  const sortedSessions = sortBy(sessions, ({ date, startedAt }) => date + startedAt, 'desc');
  const dates = [...new Set(sortedSessions.map(session => session.date))];
  return dates.map(date => ({
    id: date,
    sessions: sortedSessions.filter(session => session.date === date),
  }));
}
