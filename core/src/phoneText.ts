import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** `+525512345678` as `+52 55 1234 5678`. Any other text, such as an e-mail address, stays as it is. */
export function phoneText(number: string): string {
  return parsePhoneNumberFromString(number, { extract: false })?.formatInternational() ?? number;
}
