import { sumBy } from './collections';

export const MIN_PEER_MONTH_COUNT = 3;
export const MEAN_SCORE = 50;

const SCORE_PER_DEVIATION = 10;
const AVERAGED_MONTH_COUNT = 12;
const REFERENCE_CURRENCY = 'JPY';

function findAgeBand(peerTable, age) {
  return peerTable
    .map(band => {
      const [minAge, maxAge] = band.ageBand.split('-').map(Number);
      return { ...band, minAge, maxAge };
    })
    .find(({ minAge, maxAge }) => age >= minAge && age <= maxAge);
}

/**
 * Compares the latest 12 of `salaryMonths` (in ascending order) with the user's band of `peerTable`.
 * Returns `{ status: 'scored', score, averageTakeHome, monthCount, band }`, or only the `status`
 * that prevents a score: 'otherCurrency', 'noBirthYear', 'noReference' or 'tooFewMonths'.
 */
export function compareWithPeers({ salaryMonths, peerTable, birthYear, currentYear, currency }) {
  if (currency !== REFERENCE_CURRENCY) return { status: 'otherCurrency' };
  if (birthYear === null) return { status: 'noBirthYear' };
  const band = findAgeBand(peerTable, currentYear - birthYear);
  if (!band) return { status: 'noReference' };
  if (salaryMonths.length < MIN_PEER_MONTH_COUNT) return { status: 'tooFewMonths' };

  const records = salaryMonths.slice(-AVERAGED_MONTH_COUNT);
  const averageTakeHome = sumBy(records, record => record.takeHome) / records.length;
  const deviationCount = (averageTakeHome - band.meanTakeHome) / band.sdTakeHome;
  return {
    status: 'scored',
    score: MEAN_SCORE + SCORE_PER_DEVIATION * deviationCount,
    averageTakeHome: Math.round(averageTakeHome),
    monthCount: records.length,
    band,
  };
}
