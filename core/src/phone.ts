import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { tidyPasted } from './pasted';

/** A number in E.164, or undefined if the text is not one. Without a `+`, it is read as dialled in `homeCountry`. */
export function readPhone(text: string, homeCountry: string): string | undefined {
  // Mexico dropped these mobile prefixes in 2019, but address books still hold them.
  const modern = tidyPasted(text, 'phone')
    .replace(/[^\p{L}\d+@]/gu, '')
    .replace(/^(?:04[45]|(?:\+|00|011)?521)(\d{10})$/, '+52$1');
  const phone = parsePhoneNumberFromString(modern, {
    extract: false,
    ...(isSupportedCountry(homeCountry) && { defaultCountry: homeCountry }),
  });
  return phone?.isValid() && !phone.ext ? phone.number : undefined;
}

/** Whether people can live in this ISO 3166 country, judged by its having phone numbers. */
export function isKnownCountry(code: string): boolean {
  return isSupportedCountry(code);
}
