import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';

const LOCALES = { en: enUS, ja };

const DATE_PATTERNS = {
  date: { en: 'd MMM yyyy', ja: 'yyyy年M月d日' },
  day: { en: 'd MMM', ja: 'M月d日' },
  dayWithWeekday: { en: 'EEEE d MMMM', ja: 'M月d日（E）' },
  weekday: { en: 'EEE', ja: 'E' },
  month: { en: 'MMMM yyyy', ja: 'yyyy年M月' },
  shortMonth: { en: 'MMM yyyy', ja: 'yyyy年M月' },
  time: { en: 'HH:mm', ja: 'H:mm' },
};

/** Formats an ISO month, date or date-time. `style` is a key of DATE_PATTERNS. */
export function formatDate(language, isoText, style = 'date') {
  return format(parseISO(isoText), DATE_PATTERNS[style][language], { locale: LOCALES[language] });
}
