import { sortBy, sumBy } from '../../domain/collections';

/** Returns the rows of the list: newest first, each date's heading followed by its sessions. */
export function toLogRows(sessions) {
  const sortedSessions = sortBy(sessions, ({ date, startedAt }) => date + startedAt, 'desc');
  const dates = [...new Set(sortedSessions.map(session => session.date))];
  return dates.flatMap(date => {
    const daySessions = sortedSessions.filter(session => session.date === date);
    return [
      { id: date, type: 'day', date, seconds: sumBy(daySessions, session => session.seconds) },
      ...daySessions.map(session => ({ id: session.id, type: 'session', session })),
    ];
  });
}
