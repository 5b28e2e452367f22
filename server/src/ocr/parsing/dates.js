const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const ERA_OFFSETS = { 令和: 2018, R: 2018, 平成: 1988 };

const MONTH_NAME = String.raw`(?<name>jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t(?:ember)?)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\.?`;
const YEAR = String.raw`(?<year>(?:19|20)\d\d)`;
const DAY = String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?`;
const ERA = String.raw`(?<era>令 ?和|平 ?成|(?<![A-Za-z])R)`;
const KANJI_MONTH_DAY = String.raw`(?<month>\d(?: ?\d)?) ?月(?: ?(?<day>\d(?: ?\d)?|末) ?日| ?(?<suffix>[分度]))?`;
const START = String.raw`(?<!\d[.,]?)`;
const END = String.raw`(?![.,]?\d)`;

// Earlier patterns claim their text first.
const DATE_PATTERNS = [
  String.raw`(?:${ERA} ?)?(?<year>2 ?0 ?\d ?\d|19\d\d|(?<!\d)\d ?\d?|元) ?年 ?(?<fiscal>度)? ?${KANJI_MONTH_DAY}`,
  String.raw`${ERA} ?(?<year>\d\d?) ?[.,/-] ?(?<month>\d\d?)(?: ?[.,/-] ?(?<day>\d\d?))?(?!\d)(?: ?月? ?(?<suffix>[分度]))?`,
  String.raw`${START}${YEAR} ?(?<separator>[./-]) ?(?<month>\d\d?) ?\k<separator> ?(?<day>\d\d?)`,
  String.raw`${START}(?<first>\d\d?)(?<separator>[./-])(?<second>\d\d?)\k<separator>(?<year>(?:19|20)?\d\d)(?!\d)`,
  String.raw`${START}${YEAR} ?[./-] ?(?<month>\d\d?)${END}(?: ?月? ?(?<suffix>[分度]))?`,
  String.raw`${START}(?<![/-]\w?)(?<month>\d\d?) ?[/-] ?${YEAR}${END}(?!-\d)`,
  String.raw`${START}(?<year>20[23]\d)(?<month>\d\d)${END}`,
  String.raw`${START}${DAY}(?: of)?[ /-]?${MONTH_NAME},?[ /-]?${YEAR}${END}`,
  String.raw`${START}${DAY}(?<separator>[ /-])${MONTH_NAME}\k<separator>(?<year>\d\d)${END}`,
  String.raw`${MONTH_NAME}[,/ -]{0,3}${YEAR}${END}`,
  String.raw`${MONTH_NAME} ?(?<rangeStart>\d\d? ?[-–] ?)?${DAY}[,.]? ?${YEAR}${END}`,
  String.raw`${MONTH_NAME} ?['-](?<year>[23]\d)${END}`,
  String.raw`${START}${DAY}[ -]?${MONTH_NAME}`,
  String.raw`(?<![a-z])${MONTH_NAME} ?${DAY}${END}`,
  String.raw`(?<!\d)${KANJI_MONTH_DAY}`,
  String.raw`${START}(?<first>\d\d?)/(?<second>\d\d?)${END}`,
].map(source => new RegExp(source, source.includes(MONTH_NAME) ? 'giu' : 'gu'));

const parseDigits = text => Number(text.replaceAll(' ', ''));

function parseYear({ era, year }, text) {
  if (year === undefined) return null;
  const number = year === '元' ? 1 : parseDigits(year);
  if (number > 1000) return number;
  if (era) return ERA_OFFSETS[era.replace(' ', '')] + number;
  const isEraImplied = text.includes('年') && number < 20;
  return (isEraImplied ? ERA_OFFSETS.令和 : 2000) + number;
}

function listReadings({ groups, 0: text }) {
  const { name, first, second, fiscal } = groups;
  const year = parseYear(groups, text);
  if (first) {
    return [
      { year, month: Number(second), day: Number(first), order: 'dayFirst' },
      { year, month: Number(first), day: Number(second), order: 'monthFirst' },
    ];
  }
  const month = name
    ? MONTH_NAMES.indexOf(name.slice(0, 3).toLowerCase()) + 1
    : parseDigits(groups.month);
  const day = groups.day === undefined ? null : parseDigits(groups.day.replace('末', '28'));
  // January to March of a 年度 may fall in that calendar year or the next.
  return [{ year: fiscal && month <= 3 ? null : year, month, day }];
}

function isValidReading({ year, month, day }) {
  const isInRange = (value, minimum, maximum) =>
    value === null || (value >= minimum && value <= maximum);
  return isInRange(year, 1940, 2079) && isInRange(month, 1, 12) && isInRange(day, 1, 31);
}

/**
 * Finds the dates in `text`, in order. Each has its `start` and `end` offsets and its `readings`,
 * `{ year, month, day }` with null for a part that is not printed. A date such as 04/05/2026 has
 * two readings, told apart by `order`.
 */
export function findDates(text) {
  if (!/\d/.test(text)) return [];
  const dates = [];
  let unclaimed = text;
  for (const pattern of DATE_PATTERNS) {
    for (const match of unclaimed.matchAll(pattern)) {
      const readings = listReadings(match).filter(isValidReading);
      if (readings.length === 0) continue;
      const start = match.index;
      const end = start + match[0].length;
      const { suffix, rangeStart } = match.groups;
      dates.push({
        start,
        end,
        readings,
        hasTitleSuffix: Boolean(suffix),
        isDayRange: Boolean(rangeStart),
        couldBeAmount: /^\d+\.?\d+$/.test(match[0]),
      });
      unclaimed = maskSpan(unclaimed, start, end);
    }
  }
  return dates.sort((a, b) => a.start - b.start);
}

/** Hides a span of `text` from later patterns without moving the rest. */
export function maskSpan(text, start, end) {
  return text.slice(0, start) + '\n'.repeat(end - start) + text.slice(end);
}
