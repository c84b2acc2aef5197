import type { ListedEntry } from '../features/payroll/roster';
import { spellDate } from '../features/sheets/dates';
import { html } from './html';
import { badge, type Column } from './parts';

type Details = Partial<Record<'dob' | 'email' | 'phone' | 'state' | 'country', string | null | undefined>>;

export const DETAIL_COLUMNS: Column<Details>[] = [
  { heading: 'Date of birth', cell: ({ dob }) => dob && spellDate(dob), style: 'whole' },
  {
    heading: 'Must also match',
    cell: ({ email, phone, state, country }) => [email, phone, state ?? country].filter(Boolean).join(' · '),
    style: 'dim',
  },
];

export const WALLET_COLUMN: Column<ListedEntry> = {
  heading: 'Wallet',
  style: 'whole',
  cell: ({ maskedWalletEmail, disputedAt }) =>
    maskedWalletEmail
      ? html`${disputedAt ? badge('bad', 'Disputed') : badge('good', 'Enrolled')}
          <span class="meta">${maskedWalletEmail}</span>`
      : badge('dim', 'Not enrolled'),
};
