import { DEDUCTION_ROLES, EARNING_ROLES, UNCLASSIFIED_ROLES } from './roles.js';

// A refund's minus sign is easily missed, or is not printed at all.
const REVERSIBLE_ROLES = [...DEDUCTION_ROLES, 'payReduction', 'unknown'];
const MAX_COST = 3;
const MAX_LINE_COUNT = 60;
const MAX_SUM_COUNT = 4000;
const MAX_EXPLANATION_COUNT = 4;
// The cost of each way in which a sum can depart from adding up every expected line.
const COSTS = {
  omitExpected: 1,
  includeOptional: 0.75,
  flipSign: 1.25,
  useCumulative: 0.25,
  useQuantity: 1,
};

function groupByLabel(entries) {
  const groups = new Map();
  for (const entry of entries) {
    const key = entry.label ?? entry;
    groups.set(key, [...(groups.get(key) ?? []), entry]);
  }
  return [...groups.values()];
}

/** Lists the ways in which one label can take part in a sum: with one of its amounts, or none. */
function listChoices(group, { expectedRoles, getSign }) {
  const amounts = group.filter(entry => !entry.isQuantity && !entry.isUnderCumulativeHeading);
  const hasExpectedRole = expectedRoles.includes(group[0].role);
  const isExpected = hasExpectedRole && amounts.length > 0;
  const choices = group.flatMap(entry => {
    const columnCost = entry.isQuantity ? COSTS.useQuantity : COSTS.useCumulative;
    const cost =
      (hasExpectedRole ? 0 : COSTS.includeOptional) + (amounts.includes(entry) ? 0 : columnCost);
    const term = getSign(entry) * entry.value;
    const flipped = { lines: [{ ...entry, term: -term }], cost: cost + COSTS.flipSign };
    return [
      { lines: [{ ...entry, term }], cost },
      ...(REVERSIBLE_ROLES.includes(entry.role) ? [flipped] : []),
    ];
  });
  return [...choices, { lines: [], cost: isExpected ? COSTS.omitExpected : 0 }];
}

function extendSums(sums, choices) {
  const extended = new Map();
  for (const [total, previous] of sums) {
    for (const choice of choices) {
      const cost = previous.cost + choice.cost;
      const newTotal = total + (choice.lines[0]?.term ?? 0);
      const rival = extended.get(newTotal);
      if (cost > (rival?.cost ?? MAX_COST)) continue;
      const steps = [...(rival?.cost === cost ? rival.steps : []), { previous, choice }];
      extended.set(newTotal, { cost, steps });
    }
  }
  if (extended.size <= MAX_SUM_COUNT) return extended;
  return new Map([...extended].sort(([, a], [, b]) => a.cost - b.cost).slice(0, MAX_SUM_COUNT));
}

function* traceLines({ steps }) {
  if (steps.length === 0) yield [];
  for (const { previous, choice } of steps) {
    for (const lines of traceLines(previous)) yield [...lines, ...choice.lines];
  }
}

/**
 * Works out the totals that the lines of one section can add up to. Lines with `expectedRoles`
 * normally count, and lines with `optionalRoles` normally do not.
 *
 * Returns `plainTotal`, the sum of the expected lines, and `explainTotal(total)`, which gives the
 * `cost` of the departures from it and the cheapest `explanations` (lists of entries, each with
 * its signed `term`), or null when no plausible set of lines adds up to `total`. A sum that
 * `isStrained` could be a coincidence between a misread digit and a round amount.
 */
function createLineSums(entries, section) {
  const roles = [...section.expectedRoles, ...section.optionalRoles];
  const sums = groupByLabel(entries.filter(entry => roles.includes(entry.role) && entry.value > 0))
    .slice(0, MAX_LINE_COUNT)
    .map(group => listChoices(group, section))
    .reduce(extendSums, new Map([[0, { cost: 0, steps: [] }]]));

  function explainTotal(total) {
    if (total === 0 || !sums.has(total)) return null;
    const explanations = [];
    for (const lines of traceLines(sums.get(total))) {
      if (explanations.push(lines) === MAX_EXPLANATION_COUNT) break;
    }
    const { cost } = sums.get(total);
    return { cost, isStrained: cost >= COSTS.omitExpected, explanations };
  }

  const [plainTotal] = [...sums].find(([, { cost }]) => cost === 0);
  return { plainTotal, explainTotal };
}

export function createEarningSums(entries) {
  return createLineSums(entries, {
    expectedRoles: EARNING_ROLES,
    optionalRoles: ['payReduction', ...UNCLASSIFIED_ROLES, 'information'],
    getSign: entry => (entry.isNegative || entry.role === 'payReduction' ? -1 : 1),
  });
}

export function createDeductionSums(entries) {
  const lines = entries.filter(entry => DEDUCTION_ROLES.includes(entry.role) && entry.value > 0);
  // Some slips print every deduction with a minus sign; a refund then has none.
  const arePrintedNegative = lines.filter(entry => entry.isNegative).length > lines.length / 2;
  const lineSums = createLineSums(entries, {
    expectedRoles: DEDUCTION_ROLES,
    optionalRoles: ['deductionSubtotal', 'payReduction', ...UNCLASSIFIED_ROLES],
    getSign: entry => (entry.isNegative === arePrintedNegative ? 1 : -1),
  });
  // American stubs total taxes apart from what they call deductions.
  const subtotalSums = createLineSums(entries, {
    expectedRoles: [],
    optionalRoles: ['deductionSubtotal', 'deductions', 'deductionsHeading', 'total'],
    getSign: () => 1,
  });

  function explainTotal(total) {
    const bySubtotals = subtotalSums.explainTotal(total);
    return (
      lineSums.explainTotal(total) ?? (bySubtotals?.explanations[0].length > 1 ? bySubtotals : null)
    );
  }

  return { plainTotal: lineSums.plainTotal, explainTotal };
}
