import { buildSession } from '../../test/support/studyRecords';
import { correctSession, createManualSession, isManualSession } from './sessionEntry';

const ENTRY = { skillId: 'situation', date: '2027-01-08', minutes: 2 };
const session = buildSession({
  skillId: 'situation',
  date: '2027-01-08',
  seconds: 179,
  refId: 'meeting-1',
  course: 'meeting',
});

test('an unchanged entry keeps the session as it is, to the second', () => {
  expect(correctSession(session, ENTRY)).toEqual(session);
});

test('new minutes replace the seconds', () => {
  expect(correctSession(session, { ...ENTRY, minutes: 5 })).toMatchObject({
    seconds: 300,
    minutes: 5,
  });
});

test('a new date keeps the time of day', () => {
  const { startedAt } = correctSession(session, { ...ENTRY, date: '2026-12-31' });

  expect(new Date(startedAt)).toEqual(new Date('2026-12-31T08:00'));
});

test('a new skill drops the reference and the course of the old one', () => {
  expect(correctSession(session, { ...ENTRY, skillId: 'product' })).toMatchObject({
    refId: null,
    course: null,
  });
});

test('a manual session stays manual under a new skill', () => {
  const manualSession = createManualSession('id', ENTRY);

  expect(isManualSession(correctSession(manualSession, { ...ENTRY, skillId: 'product' }))).toBe(
    true,
  );
});
