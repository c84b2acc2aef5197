import { canonicalResidence, type Residence, US_STATES } from '@wallet/core/gate';
import { getCountries } from 'libphonenumber-js/min';
import { plainWords, quoted } from './cells';

const STATE_NAMES = `AL Alabama, AK Alaska, AZ Arizona, AR Arkansas, CA California, CO Colorado, CT Connecticut,
  DE Delaware, DC District of Columbia, FL Florida, GA Georgia, HI Hawaii, ID Idaho, IL Illinois, IN Indiana, IA Iowa,
  KS Kansas, KY Kentucky, LA Louisiana, ME Maine, MD Maryland, MA Massachusetts, MI Michigan, MN Minnesota,
  MS Mississippi, MO Missouri, MT Montana, NE Nebraska, NV Nevada, NH New Hampshire, NJ New Jersey, NM New Mexico,
  NY New York, NC North Carolina, ND North Dakota, OH Ohio, OK Oklahoma, OR Oregon, PA Pennsylvania, RI Rhode Island,
  SC South Carolina, SD South Dakota, TN Tennessee, TX Texas, UT Utah, VT Vermont, VA Virginia, WA Washington,
  WV West Virginia, WI Wisconsin, WY Wyoming, PR Puerto Rico, GU Guam, VI Virgin Islands, AS American Samoa,
  MP Northern Mariana Islands`;
const OTHER_COUNTRY_NAMES =
  'US USA, US United States of America, US EUA, US EE UU, MX MEX, CA CAN, GB UK, GB GBR';

const placeKey = (name: string): string => plainWords(name).replaceAll(' ', '');

function codesByName(list: string): [string, string][] {
  return list.split(/,\s+/).map((entry) => [placeKey(entry.slice(3)), entry.slice(0, 2)]);
}

const STATES = new Map([
  ...codesByName(STATE_NAMES),
  ...US_STATES.map((code) => [placeKey(code), code] as const),
]);
const COUNTRY_NAMERS = ['en', 'es'].map((language) => new Intl.DisplayNames(language, { type: 'region' }));
const COUNTRIES = new Map([
  ...codesByName(OTHER_COUNTRY_NAMES),
  ...getCountries().flatMap((code) =>
    [code, ...COUNTRY_NAMERS.map((namer) => namer.of(code) ?? code)].map(
      (name) => [placeKey(name), code] as const,
    ),
  ),
]);

/** Reads a state and a country, each a code or a name. A state alone is in the United States. */
export function readResidence(
  stateText: string,
  countryText: string,
): { residence?: Residence } | { problem: string } {
  if (!stateText && !countryText) return {};
  const country = countryText ? COUNTRIES.get(placeKey(countryText)) : 'US';
  if (!country) return { problem: `${quoted(countryText)} is not a country. Use a code such as US or MX.` };
  const state = STATES.get(placeKey(stateText.replace(/^US-|(?<=^[A-Z]{2}) - .*/, '')));
  if (country === 'US' && stateText && !state) {
    return {
      problem: `${quoted(stateText)} is not a US state. For someone who lives abroad, give the country.`,
    };
  }
  return { residence: canonicalResidence({ country, state }) };
}
