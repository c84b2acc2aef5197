import { readPhone } from '@wallet/core/phone';
import type { PartnerUser } from '@wallet/server/providers';
import { scatter } from './scatter';

const GIVEN_NAMES = ['María', 'José', 'Guadalupe', 'Juan', 'Rosa', 'Luis', 'Verónica', 'Miguel'];
const FAMILY_NAMES = ['Hernández', 'García', 'Martínez', 'López', 'Pérez', 'Ramírez', 'Sánchez', 'Cruz'];

/** Any valid Mexican number is a user, unless it ends in 0000. */
export function partnerUserWith(phone: string): PartnerUser | undefined {
  const number = readPhone(phone, 'MX');
  if (!number?.startsWith('+52') || number.endsWith('0000')) return undefined;
  const pick = (names: string[]): string | undefined => names[scatter(number + names.join(), names.length)];
  return {
    partnerUserRef: `user-${scatter(number, 2 ** 48).toString(36)}`,
    name: `${pick(GIVEN_NAMES)} ${pick(FAMILY_NAMES)}`,
  };
}
