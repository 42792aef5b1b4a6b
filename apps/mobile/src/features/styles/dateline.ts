import { getCountryName } from '../../ui/catalogue-names';
import { formatDate } from '../../ui/dates';

/** "Portugal, 8 January 2027", or the date alone if `country` is null. */
export function formatDateline(country: string | null, writtenAt: string): string {
  const date = formatDate(writtenAt);
  return country ? `${getCountryName(country)}, ${date}` : date;
}
