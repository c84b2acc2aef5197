import type { AppConfig, Statement, StatementLine, User } from '@wallet/core/contract';
import { USD } from '@wallet/core/money';
import { dateText } from '../../text/dates';
import { escaped, PAPER_STYLE, rowGroup } from '../../text/receiptHtml';
import { type Detail, dotted, type Wording } from '../../text/wording';
import {
  balancesOf,
  describeLine,
  signed,
  spanText,
  type StatementAccount,
  totalsOf,
  wageLines,
} from './statementText';

export interface Paper {
  statement: Statement;
  user: User;
  operator: AppConfig['operator'];
  wording: Wording;
  language: string;
  today: string;
}

const STYLE = `${PAPER_STYLE}
  h2 { margin-top: 24px; break-after: avoid; }
  tr { break-inside: avoid; }
  .lines :is(th, td) { text-align: left; padding-right: 12px; white-space: nowrap; }
  .lines .words { width: 100%; white-space: normal; }
  .lines .figure { text-align: right; padding: 3px 0 3px 12px; }`;

type Column = [heading: string, kind: 'plain' | 'words' | 'figure', textOf: (line: StatementLine) => string];

function linesTable(columns: Column[], lines: StatementLine[]): string {
  const headings = columns.map(([heading, kind]) => `<th class="${kind}">${escaped(heading)}</th>`);
  const rows = lines.map(
    (line) =>
      `<tr>${columns.map(([, kind, textOf]) => `<td class="${kind}">${escaped(textOf(line))}</td>`).join('')}</tr>`,
  );
  return `<table class="lines"><thead><tr>${headings.join('')}</tr></thead><tbody>${rows.join('')}</tbody></table>`;
}

const detailsTable = (details: Detail[]): string => `<table>${rowGroup(details)}</table>`;

function page(
  { statement, user, operator, wording, language, today }: Paper,
  title: string,
  parts: string[],
  foot: string,
): string {
  const { t } = wording;
  return [
    `<!doctype html><html lang="${escaped(language)}"><head><meta charset="utf-8">`,
    `<title>${escaped(fileName(title, statement))}</title><style>${STYLE}</style></head><body>`,
    `<header>${escaped(operator.name)}</header><h1>${escaped(title)}</h1>`,
    detailsTable([
      { label: t('statement.holder'), value: dotted(user.name, user.email), strong: true },
      { label: t('statement.period'), value: spanText(wording, statement) },
      { label: t('statement.issued'), value: dateText(t, today, { withYear: true }) },
    ]),
    ...parts,
    `<p><small>${escaped(foot)}</small></p></body></html>`,
  ].join('');
}

export function fileName(title: string, { from, to }: Statement): string {
  return `${title} ${from} ${to}`;
}

function accountPart(wording: Wording, account: StatementAccount): string {
  const { t } = wording;
  const amount = (minor: number): string => wording.amount(minor, account.currency);
  const columns: Column[] = [
    [t('statement.date'), 'plain', ({ date }) => dateText(t, date, { withYear: true })],
    [t('statement.description'), 'words', (line) => dotted(...Object.values(describeLine(wording, line)))],
    [t('statement.reference'), 'plain', ({ reference }) => reference],
    [t('common.amount'), 'figure', ({ amountMinor }) => signed(amount, amountMinor)],
    [t('statement.balance'), 'figure', ({ balanceMinor }) => amount(balanceMinor)],
  ];
  return [
    `<h2>${escaped(wording.accountName(account))}</h2>`,
    detailsTable(balancesOf(wording, account)),
    account.lines.length > 0 ? linesTable(columns, account.lines) : '',
  ].join('');
}

export function statementHtml(paper: Paper): string {
  const { statement, wording, operator } = paper;
  const parts = [
    detailsTable(totalsOf(wording, statement)),
    ...statement.accounts.map((each) => accountPart(wording, each)),
  ];
  return page(paper, wording.t('statement.title'), parts, wording.t('statement.foot', operator));
}

/** It is for a landlord or an office, so it holds no balance and no spending. */
export function incomeHtml(paper: Paper): string {
  const { statement, wording, operator } = paper;
  const { t, money } = wording;
  const day = (date: string): string => dateText(t, date, { withYear: true });
  const columns: Column[] = [
    [t('statement.income.received'), 'plain', ({ date }) => day(date)],
    [t('statement.income.payDate'), 'plain', ({ payDate }) => (payDate ? day(payDate) : '')],
    [
      t('statement.income.employer'),
      'words',
      ({ counterpartyName, adjustment }) =>
        dotted(counterpartyName, adjustment && t(`transaction.adjustment.${adjustment}`)),
    ],
    [t('statement.reference'), 'plain', ({ reference }) => reference],
    [t('common.amount'), 'figure', ({ amountMinor }) => money(amountMinor, USD.code)],
  ];
  const parts = [
    `<p>${escaped(t('statement.income.intro'))}</p>`,
    linesTable(columns, wageLines(statement)),
    detailsTable([
      { label: t('statement.wages'), value: money(statement.wagesMinor, USD.code), strong: true },
    ]),
  ];
  return page(paper, t('statement.income.title'), parts, t('statement.income.foot', operator));
}
