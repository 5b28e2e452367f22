import fc from 'fast-check';
import { BACKUP_TEXT, changeBackupValue } from '../../../test/support/backupFixture';
import { BackupError } from './BackupError';
import { parseBackup } from './parseBackup';

const root = JSON.parse(BACKUP_TEXT);

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(root, null, '\t')],
  ['no whitespace', JSON.stringify(root)],
  ['its members reordered', JSON.stringify(Object.fromEntries(Object.entries(root).reverse()))],
  ['an instant in local time', changeBackupValue(['exportedAt'], '2027-01-08T07:47:23+09:00')],
  ['an unknown field', changeBackupValue(['goals', 0, 'memo'], 'x'.repeat(600_000))],
  ['a verification added', changeBackupValue(['settings', 'verifiedPhone'], true)],
  ['daily totals added', changeBackupValue(['dailyTotals'], [{ id: '2027-01-01' }])],
])('a file saved again with %s reads the same', async (description, text) => {
  expect(await parseBackup(text)).toEqual(await parseBackup(BACKUP_TEXT));
});

test.each([
  ['an empty file', 'truncated', ''],
  ['a CSV file', 'foreign', 'Month,Type\r\n2026-12,Salary'],
  ["another app's JSON", 'foreign', '{"app":"other","formatVersion":1}'],
  ['JSON null', 'foreign', 'null'],
  ['a dump from the recovery screen', 'storageDump', '{"app":"urigeiko-storage-dump"}'],
  ['a newer format', 'newerFormat', '{"app":"urigeiko","formatVersion":2}'],
  ['UTF-16', 'wrongEncoding', Buffer.from(`\uFEFF${BACKUP_TEXT}`, 'utf16le').toString()],
  ['text that did not decode', 'wrongEncoding', BACKUP_TEXT.replace('冬季', '\uFFFD~\uFFFDG')],
])('%s is refused as %s', async (description, code, text) => {
  await expect(parseBackup(text)).rejects.toMatchObject({ code });
});

test.each([
  [['formatVersion'], 'invalid', '1'],
  [['rounds'], 'missing', undefined],
  [['settings', 'theme'], 'invalid', 'sepia'],
  [['settings', 'currency'], 'invalid', 'XYZ'],
  [['settings', 'dailyReminderTime'], 'invalid', '24:00'],
  [['bookTimer', 'runningSince'], 'invalid', 0],
  [['goals', 1], 'invalid', null],
  [['goals', 1, 'id'], 'duplicate', root.goals[0].id],
  [['goals', 0, 'id'], 'invalid', '__proto__'],
  [['goals', 0, 'title'], 'missing', ' '],
  [['goals', 0, 'title'], 'tooLong', `a${' '.repeat(120)}`],
  [['goals', 0, 'dueDate'], 'impossibleDate', '2027-02-29'],
  [['goals', 0, 'createdAt'], 'impossibleDate', '2027-04-31T00:00:00.000Z'],
  [['goals', 0, 'skillIds'], 'invalid', ['steps', 'steps']],
  [['flows', 0, 'id'], 'invalid', 'meeting-5'],
  [['flows', 0, 'steps'], 'invalid', []],
  [['flows', 0, 'steps', 1, 'reply'], 'missing', undefined],
  [['objections', 0, 'stepId'], 'invalid', 'constructor'],
  [['objections', 0, 'stepId'], 'duplicate', root.flows[0].steps[0].id],
  [['replyStats', 0, 'stability'], 'invalid', 0],
  [['products', 0, 'week1Summary'], 'invalid', null],
  [['weeklyReviews', 0, 'weekStart'], 'invalid', '2027-01-05'],
  [['salaryMonths', 1, 'month'], 'duplicate', root.salaryMonths[0].month],
  [['salaryMonths', 0, 'month'], 'impossibleDate', '2026-13'],
  [['salaryMonths', 0, 'takeHome'], 'invalid', '250000'],
  [['salaryMonths', 0, 'gross'], 'invalid', 1_000_000_000],
  [['sessions', 0, 'minutes'], 'invalid', 999],
  [['rounds', 2, 'id'], 'duplicate', root.rounds[0].id],
])('a refusal locates %j as %s', async (path, reason, value) => {
  await expect(parseBackup(changeBackupValue(path, value))).rejects.toMatchObject({ path, reason });
});

test.each([
  ['a leap day', 'dueDate', '2028-02-29'],
  ['a title of 120 surrogate pairs', 'title', '𠮷'.repeat(120)],
])('%s is accepted', async (description, field, value) => {
  const { tables } = await parseBackup(changeBackupValue(['goals', 0, field], value));

  expect(tables.goals[0][field]).toBe(value);
});

describe('fuzzing', () => {
  function listPaths(value, path = []) {
    if (typeof value !== 'object' || value === null) return [];
    return Object.keys(value).flatMap(key => [
      [...path, key],
      ...listPaths(value[key], [...path, key]),
    ]);
  }

  const normalizeInstant = (key, value) =>
    typeof value === 'string' && /^\d{4}-\d\d-\d\d[T ]/.test(value)
      ? new Date(value).toJSON()
      : value;

  async function expectRefusalOrExactValues(text) {
    const result = await parseBackup(text).catch(error => error);
    if (result instanceof Error) {
      expect(result).toBeInstanceOf(BackupError);
    } else {
      const { tables, ...documents } = result;
      expect(JSON.parse(text, normalizeInstant)).toMatchObject({ ...documents, ...tables });
    }
  }

  const offsets = fc.noBias(fc.integer({ min: 20, max: BACKUP_TEXT.length - 1 }));

  test('a file cut at any length is refused as truncated', async () => {
    const property = fc.asyncProperty(offsets, length =>
      expect(parseBackup(BACKUP_TEXT.slice(0, length))).rejects.toMatchObject({
        code: 'truncated',
      }),
    );
    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('any value at any path is refused or read exactly', async () => {
    const paths = fc.noBias(fc.constantFrom(...listPaths(root)));
    const values = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.nat(10), fc.constant(undefined));
    const property = fc.asyncProperty(paths, values, (path, value) =>
      expectRefusalOrExactValues(changeBackupValue(path, value)),
    );
    await fc.assert(property, { seed: 2, numRuns: 2000 });
  });

  test('any edit of the text is refused or read exactly', async () => {
    const property = fc.asyncProperty(
      offsets,
      fc.nat(40),
      fc.string(),
      (start, length, insertion) =>
        expectRefusalOrExactValues(
          BACKUP_TEXT.slice(0, start) + insertion + BACKUP_TEXT.slice(start + length),
        ),
    );
    await fc.assert(property, { seed: 3, numRuns: 1000 });
  });
});
