import CA from 'country-flag-icons/string/1x1/CA';
import ES from 'country-flag-icons/string/1x1/ES';
import EU from 'country-flag-icons/string/1x1/EU';
import GB from 'country-flag-icons/string/1x1/GB';
import MX from 'country-flag-icons/string/1x1/MX';
import US from 'country-flag-icons/string/1x1/US';

/** SVG by country. A currency's code starts with its country's. */
export const FLAG_DRAWINGS: Partial<Record<string, string>> = { CA, ES, EU, GB, MX, US };
