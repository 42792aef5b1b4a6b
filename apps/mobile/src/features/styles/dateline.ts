import { getCountryName } from '../../ui/catalogue-names';
import { formatDate } from '../../ui/dates';

/** "Portugal, 8 January 2027", or the date alone if `country` is null. */
export function formatDateline(country: string | null, writtenAt: string): string {
  // A no-break space keeps the day with its month.
  const date = formatDate(writtenAt).replace(' ', '\u00A0');
  return country ? `${getCountryName(country)}, ${date}` : date;
}
