import { id as idField } from '@wallet/core/contract';
import { employeeKey, idEndingOf } from '@wallet/core/identifiers';
import type { Queryable } from '../../db/database';
import { type Holder, users } from './users';

export const MOST_FOUND = 20;

const ACCENTED = 'áàâãäåéèêëễếíìîïóòôõöúùûüñçýÁÉÍÓÚÑ';
const PLAIN = ACCENTED.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
const plain = (sql: string): string => `translate(lower(${sql}), '${ACCENTED}’', '${PLAIN}''')`;

/**
 * By whatever a caller can say: words of their name or address, four or more digits of their phone, their employee
 * ID, or a receipt's reference. Gives one more than `MOST_FOUND` if there are more.
 */
export function findHolders(db: Queryable, text: string): Promise<(Holder & { employerCode: string })[]> {
  const digits = /^[\d\s()+.-]+$/.test(text) ? text.replace(/\D/g, '') : '';
  return db.query(
    `select ${users.columns}, code as "employerCode" from users join employers on employers.id = employer_id
     where not exists (
         select from unnest($1::text[]) as word where strpos(${plain("concat(users.name, ' ', email)")}, ${plain('word')}) = 0)
       or strpos(phone, $2) > 0
       or ltrim(upper(employee_id), '0') = ltrim($3, '0')
       or users.id = $4
       or users.id = any (array(
         select user_id from transactions where $5::text is not null and substring(uuid_send(id) from 12) = decode($5, 'hex')))
     order by users.name, email limit ${MOST_FOUND + 1}`,
    [
      text.split(/[\s,]+/).filter(Boolean),
      digits.length >= 4 ? digits : null,
      employeeKey(text),
      idField.safeParse(text).data ?? null,
      idEndingOf(text) ?? null,
    ],
  );
}
