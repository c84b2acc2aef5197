import { paperColors } from '../theme';
import type { Receipt } from './receipt';
import type { Detail } from './wording';

export const PAPER_STYLE = `
  @page { margin: 32px 0; }
  body { font: 13px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${paperColors.ink}; margin: 32px; }
  h1 { font-size: 24px; margin: 24px 0 4px; }
  h2 { font-size: 14px; margin: 0; }
  p { margin: 4px 0; }
  table { width: 100%; border-collapse: collapse; margin: 14px 0; font-variant-numeric: tabular-nums; }
  th, td { border-top: 1px solid ${paperColors.line}; padding: 3px 0; vertical-align: top; }
  tbody + tbody tr:first-child > * { padding-top: 18px; }
  th { text-align: left; font-weight: 400; }
  td { text-align: right; overflow-wrap: anywhere; }
  th, header, small { color: ${paperColors.muted}; }`;

export function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function rowGroup(rows: Detail[]): string {
  const cells = rows.map(
    ({ label, value = '', strong }) =>
      `<tr><th>${escaped(label)}</th><td>${strong ? `<b>${escaped(value)}</b>` : escaped(value)}</td></tr>`,
  );
  return rows.length > 0 ? `<tbody>${cells.join('')}</tbody>` : '';
}

export function receiptHtml(receipt: Receipt, title: string, language: string): string {
  const { confirmation, help } = receipt;
  const confirmed = confirmation ? [{ ...confirmation, strong: true }] : [];
  const steps = receipt.steps.map(({ label, when }) => ({ label, value: when }));
  return [
    `<!doctype html><html lang="${escaped(language)}"><head><meta charset="utf-8">`,
    `<title>${escaped(title)}</title><style>${PAPER_STYLE}</style></head><body>`,
    `<header>${escaped(title)}</header><h1>${escaped(receipt.headline)}</h1><p>${escaped(receipt.detail)}</p>`,
    `<p><b>${escaped(receipt.tags.map(({ label }) => label).join(' · '))}</b></p>`,
    `<table>${[confirmed, ...receipt.sections, steps].map(rowGroup).join('')}</table>`,
    `<h2>${escaped(help.title)}</h2>`,
    ...help.paragraphs.map((text) => `<p><small>${escaped(text)}</small></p>`),
    '</body></html>',
  ].join('');
}
