import { getLocales } from 'expo-localization';
import type { RegionFormat } from '@/lib/display/displaySettings';

/** A date whose year, month and day differ, and contain none of each other's digits. */
const PROBE_DATE = new Date(2033, 10, 24);

/** Returns the decimal mark and the date order of the phone's region. */
export function readRegionFormat(): RegionFormat {
  const [{ decimalSeparator, languageTag }] = getLocales();
  const dateText = PROBE_DATE.toLocaleDateString(languageTag, {
    calendar: 'gregory',
    numberingSystem: 'latn',
  });
  const isYearFirst = dateText.indexOf('33') < dateText.indexOf('11');
  const monthOrDayFirst = dateText.indexOf('11') < dateText.indexOf('24') ? 'monthFirst' : 'dayFirst';
  return {
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    dateOrder: isYearFirst ? 'yearFirst' : monthOrDayFirst,
  };
}
