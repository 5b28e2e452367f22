import { maxBy, sum } from '../statistics.js';
import { hasReliableDigits } from './confidence.js';

const NAMED = 3;
// How strongly the role of an entry's label suggests that it is each total.
const LABEL_WEIGHTS = {
  gross: { gross: NAMED, earningsHeading: 2, total: 1.5, unknown: 1, unreadable: 1 },
  deductions: {
    deductions: NAMED,
    deductionsHeading: 2,
    total: 1.5,
    deductionSubtotal: 1,
    unknown: 1,
    unreadable: 1,
  },
  net: { net: NAMED, transfer: 2.5, earningsHeading: 1, total: 1, unknown: 1, unreadable: 1 },
};
const FIELDS = Object.keys(LABEL_WEIGHTS);
const MIN_NAMING_WEIGHT = 2.5;
const MAX_CANDIDATE_COUNT = 12;
const LINE_SUM_WEIGHT = 3.5;
const CONFIRMED_BONUS = 4;
const CONTRADICTION_PENALTY = 2;
const MIN_CUMULATIVE_RATIO = 1.4;
const MAX_DERIVED_DEDUCTION_SHARE = 0.55;
const TAX_ROLES = ['deductionSubtotal', 'statutoryDeduction', 'deductions', 'total'];

/** Collects what a slip says about one total: its printed candidates and its lines' sums. */
function createFieldEvidence(field, entries, lineSums) {
  const printed = entries
    .filter(entry => !entry.isQuantity && entry.role in LABEL_WEIGHTS[field])
    .filter(entry => entry.value > 0 || entry.role === 'deductions')
    .map(entry => {
      const weight = LABEL_WEIGHTS[field][entry.role];
      return { ...entry, weight: entry.isUnderCumulativeHeading ? 0.85 * weight : weight };
    })
    .sort((a, b) => b.weight - a.weight);
  const named = printed.filter(entry => entry.weight >= MIN_NAMING_WEIGHT);
  const labelled = printed.filter(entry => entry.weight > 1).slice(0, MAX_CANDIDATE_COUNT);
  const candidates = new Set(labelled.map(entry => entry.value));
  if (lineSums?.plainTotal) candidates.add(lineSums.plainTotal);

  function assessValue(value) {
    const entry = printed.find(candidate => candidate.value === Math.abs(value));
    const explanation = lineSums?.explainTotal(value);
    const isNamed = named.includes(entry);
    return {
      weight: (entry?.weight ?? 0) + (explanation ? LINE_SUM_WEIGHT - explanation.cost : 0),
      isNamed,
      isSummed: Boolean(explanation),
      isContradicted:
        !isNamed &&
        named.some(other => !other.isUnderCumulativeHeading && hasReliableDigits(other)),
      isTrusted: isNamed
        ? Boolean(explanation) || hasReliableDigits(entry)
        : Boolean(entry) && entry.weight > 1 && Boolean(explanation) && explanation.cost < 2,
    };
  }

  return { named, candidates: [...candidates], assessValue };
}

/** Lists the triples that satisfy gross - deductions = net and use two candidate values. */
function listHypotheses({ gross, deductions, net }) {
  const combine = (first, second, createTotals) =>
    first.candidates.flatMap(a => second.candidates.map(b => createTotals(a, b)));
  return [
    ...combine(gross, deductions, (a, b) => ({ gross: a, deductions: b, net: a - b })),
    ...combine(gross, net, (a, b) => ({ gross: a, deductions: a - b, net: b })),
    ...combine(deductions, net, (a, b) => ({ gross: a + b, deductions: a, net: b })),
  ].filter(totals => totals.gross > 0 && totals.net > 0);
}

/** Year-to-date totals agree with each other too, but the slip then prints far smaller ones. */
function hasSmallerCounterpart(totals, evidence) {
  const isFarSmaller = (value, field) => MIN_CUMULATIVE_RATIO * value < totals[field];
  return evidence.net.named.some(
    ({ role, value }) =>
      role === 'net' &&
      isFarSmaller(value, 'net') &&
      evidence.gross.candidates.some(gross => gross > value && isFarSmaller(gross, 'gross')),
  );
}

function assessHypothesis(totals, evidence) {
  const assessments = FIELDS.map(field => evidence[field].assessValue(totals[field]));
  const count = property => assessments.filter(assessment => assessment[property]).length;
  const isConfirmed =
    count('weight') === 3 &&
    count('isContradicted') < 2 &&
    count('isNamed') + count('isTrusted') > 0;
  // With nothing to check it against, a derived total must at least be of a usual size.
  const isDerivable =
    count('isTrusted') === 2 &&
    count('isContradicted') === 0 &&
    totals.deductions >= 0 &&
    totals.deductions < MAX_DERIVED_DEDUCTION_SHARE * totals.gross;
  const score =
    sum(assessments.map(assessment => assessment.weight)) +
    (isConfirmed ? CONFIRMED_BONUS : 0) -
    CONTRADICTION_PENALTY * count('isContradicted');
  return {
    ...totals,
    score,
    isAcceptable: (isConfirmed || isDerivable) && !hasSmallerCounterpart(totals, evidence),
    isContradicted: count('isContradicted') > 0,
    isConfirmed: isConfirmed || count('isSummed') === 2,
  };
}

function findClearWinner(hypotheses) {
  const best = maxBy(hypotheses, hypothesis => hypothesis.score);
  const isTied = hypotheses.some(
    other => other.score === best.score && FIELDS.some(field => other[field] !== best[field]),
  );
  return isTied ? undefined : best;
}

/** Finds named totals that differ by one printed adjustment, such as a refund paid after tax. */
function findAdjustedTotals(evidence, entries) {
  const [gross, deductions, net] = FIELDS.map(field => evidence[field].named[0]?.value);
  const adjustment = net - (gross - deductions);
  const isAdjustment = entry =>
    entry.value === Math.abs(adjustment) &&
    entry.label &&
    !TAX_ROLES.includes(entry.role) &&
    !FIELDS.includes(entry.role);
  const areLinesConsistent =
    evidence.gross.assessValue(gross).isSummed &&
    evidence.deductions.assessValue(deductions).isSummed;
  return adjustment &&
    areLinesConsistent &&
    hasReliableDigits(evidence.net.named[0]) &&
    entries.some(isAdjustment)
    ? { gross, deductions, net, isConfirmed: true }
    : null;
}

/** Keeps the totals that can stand alone when the three do not agree or are not all there. */
function findSeparateTotals(evidence) {
  const namedFieldCount = FIELDS.filter(field => evidence[field].named.length > 0).length;
  const [gross, deductions, net] = FIELDS.map(field => {
    const current = evidence[field].named.filter(entry => !entry.isUnderCumulativeHeading);
    if (new Set(current.map(entry => entry.value)).size !== 1) return null;
    const { isSummed, isTrusted } = evidence[field].assessValue(current[0].value);
    return isSummed || (isTrusted && namedFieldCount === 1) ? current[0].value : null;
  });
  return { gross, deductions, net, isConfirmed: false };
}

/**
 * Finds this period's `gross`, `deductions` and `net`, in hundredths or null. `isConfirmed` says
 * that the slip's own arithmetic vouches for all three.
 */
export function findTotals(entries, earningSums, deductionSums) {
  const evidence = {
    gross: createFieldEvidence('gross', entries, earningSums),
    deductions: createFieldEvidence('deductions', entries, deductionSums),
    net: createFieldEvidence('net', entries, null),
  };

  const hypotheses = listHypotheses(evidence)
    .map(totals => assessHypothesis(totals, evidence))
    .filter(hypothesis => hypothesis.isAcceptable);
  const best = findClearWinner(hypotheses);
  if (best && !best.isContradicted) return best;
  return findAdjustedTotals(evidence, entries) ?? best ?? findSeparateTotals(evidence);
}
