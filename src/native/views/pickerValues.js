import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function formatPickerValue(mode, date) {
  return lightFormat(date, VALUE_FORMATS[mode]);
}

function parsePickerValue(mode, value) {
  return parseISO(mode === 'time' ? `${formatPickerValue('date', new Date())}T${value}` : value);
}

/**
 * Converts DatePicker's strings to the native picker's local Dates. An empty `value` becomes the
 * current time, and a value outside the range becomes the nearest limit, which the picker shows.
 */
export function getPickerDates({ mode, value, minimumDate, maximumDate }) {
  const date = value ? parsePickerValue(mode, value) : new Date();
  const start = minimumDate ? parseISO(minimumDate) : undefined;
  const end = maximumDate ? endOfDay(parseISO(maximumDate)) : undefined;

  const notBeforeStart = max([date, start ?? date]);
  return {
    value: min([notBeforeStart, end ?? notBeforeStart]),
    minimumDate: start,
    maximumDate: end,
  };
}
