// How payroll says things to administrators, in its messages, its mail and its pages.
import { moneyText, USD } from '@wallet/core/money';
import { OPERATOR_ZONE } from '../../clock';

const ITEMS_NAMED = 5;

const CHICAGO_TIME = new Intl.DateTimeFormat('en-US', {
  timeZone: OPERATOR_ZONE,
  month: 'short',
  day: 'numeric',
  year: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
});

export const timeText = (time: Date): string => CHICAGO_TIME.format(time);
export const dollars = (amountMinor: bigint): string => moneyText(amountMinor, USD);
export const countText = (count: number): string => count.toLocaleString('en-US');
export const countOf = (count: number, noun: string): string =>
  `${countText(count)} ${noun}${count === 1 ? '' : 's'}`;

export function firstFew(items: (string | number)[], separator = ', '): string {
  const more = items.length > ITEMS_NAMED ? ` and ${countText(items.length - ITEMS_NAMED)} more` : '';
  return items.slice(0, ITEMS_NAMED).join(separator) + more;
}

export const rowsText = (rows: number[]): string => `${rows.length > 1 ? 'rows' : 'row'} ${firstFew(rows)}`;

export function employeeText({ employeeId, name }: { employeeId: string; name: string | null }): string {
  return name ? `${employeeId} (${name})` : employeeId;
}
