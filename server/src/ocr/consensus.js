import { getSoleValue } from './statistics.js';

const FIELD_NAMES = ['month', 'gross', 'base', 'allowances', 'incentive', 'deductions', 'takeHome'];

/** A confirmed value wins, unless another disputes it; an unconfirmed one must be read twice. */
function combineField(fields) {
  const confirmed = fields.filter(field => field.isConfirmed).map(field => field.value);
  const values = fields.map(field => field.value).filter(value => value !== null);
  const repeated = values.filter((value, index) => values.indexOf(value) !== index);
  return getSoleValue(confirmed.length > 0 ? confirmed : repeated);
}

/** Combines the results of `parsePayslip` for several readings of one image into seven values. */
export function combineReadings(readings) {
  return Object.fromEntries(
    FIELD_NAMES.map(name => [name, combineField(readings.map(reading => reading[name]))]),
  );
}

/** Whether every field is settled, so that another reading could add nothing. */
export function areReadingsSufficient(readings) {
  const values = combineReadings(readings);
  return FIELD_NAMES.every(
    name => values[name] !== null || readings.some(reading => reading[name].isConfirmed),
  );
}
