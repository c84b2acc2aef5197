export interface Residence {
  country: string;
  state?: string | undefined;
}

export interface GateRules {
  licensedStates: readonly string[];
  prohibitedCountries: readonly string[];
}

const US_TERRITORIES: readonly string[] = ['PR', 'GU', 'VI', 'AS', 'MP'];

export const US_STATES: readonly string[] = [
  ...'AL AK AZ AR CA CO CT DE DC FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO'.split(' '),
  ...'MT NE NV NH NJ NM NY NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY'.split(' '),
  ...US_TERRITORIES,
];

/** One spelling per place: a territory is a US state, and only the US has states. */
export function canonicalResidence({ country, state }: Residence): Residence {
  if (US_TERRITORIES.includes(country)) return { country: 'US', state: country };
  return country === 'US' ? { country, state } : { country };
}

export function residenceAllowsTransfers(residence: Residence, rules: GateRules): boolean {
  const { country, state } = canonicalResidence(residence);
  if (country === 'US') return state !== undefined && rules.licensedStates.includes(state);
  return !rules.prohibitedCountries.includes(country);
}
