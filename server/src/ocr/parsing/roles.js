// Groups of the roles in vocabulary.json.

export const EARNING_ROLES = ['base', 'incentive', 'allowance'];
export const DEDUCTION_ROLES = ['statutoryDeduction', 'otherDeduction'];
export const LINE_ROLES = [...EARNING_ROLES, 'payReduction', ...DEDUCTION_ROLES];
export const TOTAL_ROLES = ['gross', 'deductions', 'net', 'transfer'];
export const UNCLASSIFIED_ROLES = ['unknown', 'unreadable'];
