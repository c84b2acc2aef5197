import type { Paged } from '../features/payroll/numberedPage';
import { type Html, html } from './html';

/** What every signed-in page needs to know. */
export interface Viewer {
  email: string;
  employerName: string;
  csrfToken: string;
}

const SECTIONS = {
  Overview: '/admin',
  Roster: '/admin/roster',
  Payroll: '/admin/payroll',
  Funding: '/admin/funding',
  Log: '/admin/log',
};

export function webPage(title: string, body: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Payroll Wallet</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/admin/page.css" />
        <script src="/admin/page.js" defer></script>
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}

export function pill(label: string, href: string, isCurrent: boolean): Html {
  return html`<a class="pill" href="${href}" ${isCurrent && html`aria-current="page"`}>${label}</a>`;
}

export function postForm(csrfToken: string, action: string, content: Html, { hasFile = false } = {}): Html {
  return html`<form
    class="stack"
    method="post"
    action="${action}"
    ${hasFile && html`enctype="multipart/form-data"`}
  >
    <input type="hidden" name="_csrf" value="${csrfToken}" />${content}
  </form>`;
}

export function sectionPage(
  viewer: Viewer,
  section: keyof typeof SECTIONS,
  title: string,
  content: Html,
): Html {
  return webPage(
    title,
    html`<header>
        <div class="spread">
          <nav class="row" aria-label="Sections">
            ${Object.entries(SECTIONS).map(([label, href]) => pill(label, href, label === section))}
          </nav>
          <div class="account">
            <span class="meta">${viewer.employerName} · ${viewer.email}</span>
            ${postForm(viewer.csrfToken, '/admin/sign-out', html`<button class="quiet">Sign out</button>`)}
          </div>
        </div>
      </header>
      <main>
        <h1>${title}</h1>
        ${content}
      </main>`,
  );
}

export function card(title: string, content: Html, link?: { label: string; href: string }): Html {
  return html`<section class="card">
    <div class="spread">
      <h2>${title}</h2>
      ${link && html`<a href="${link.href}">${link.label}</a>`}
    </div>
    ${content}
  </section>`;
}

export function figures(items: { label: string; value: string; hint: string }[]): Html {
  return html`<div class="columns figures">
    ${items.map(
      ({ label, value, hint }) =>
        html`<section class="card">
          <p class="meta">${label}</p>
          <p class="figure">${value}</p>
          <p class="meta">${hint}</p>
        </section>`,
    )}
  </div>`;
}

export function notice(tone: 'good' | 'warn' | 'bad', message: string | false | undefined): Html {
  return html`${message && html`<div class="notice ${tone}" role="${tone === 'bad' ? 'alert' : 'status'}"><p>${message}</p></div>`}`;
}

export function badge(tone: 'good' | 'warn' | 'bad' | 'dim', label: string): Html {
  return html`<span class="badge ${tone}">${label}</span>`;
}

export function tick(type: 'checkbox' | 'radio', label: string, attributes: Html): Html {
  return html`<label class="check"><input type="${type}" ${attributes} />${label}</label>`;
}

export function field(label: string, name: string, value: string | undefined, attributes: Html): Html {
  return html`<label>${label}<input name="${name}" value="${value}" ${attributes} /></label>`;
}

export function choice(
  label: string,
  name: string,
  options: [value: string, label: string][],
  selected: string | undefined,
  isRequired = false,
): Html {
  return html`<label
    >${label}<select name="${name}" ${isRequired && 'required'}>
      ${options.map(([value, text]) => html`<option value="${value}" ${value === selected && 'selected'}>${text}</option>`)}
    </select></label
  >`;
}

/** A form's button, and the sign of progress that the page's script shows once it is pressed. */
export function submit(label: string, working: string, style: '' | 'quiet' | 'danger' = ''): Html {
  return html`<button class="${style}">${label}</button>
    <div data-working role="status" hidden>
      <progress aria-label="${working}"></progress>
      <p class="meta">${working}… <time aria-hidden="true"></time></p>
    </div>`;
}

export interface Column<Item> {
  heading: string;
  cell(item: Item): Html | string | number | null | undefined;
  style?: 'amount' | 'whole' | 'dim';
}

function tableCell<Item>({ heading, cell, style }: Column<Item>, item: Item): Html {
  const content = cell(item);
  return html`<td class="${content ? style : 'blank'}" data-label="${heading}"><div>${content}</div></td>`;
}

/** Columns that are empty in every row are left out. */
export function table<Item>(items: Item[], allColumns: Column<Item>[], whenEmpty = ''): Html {
  if (items.length === 0) return html`<p class="dim">${whenEmpty}</p>`;
  const columns = allColumns.filter(({ cell }) => items.some(cell));
  return html`<div class="scroll" tabindex="0">
    <table>
      <thead>
        <tr>
          ${columns.map(({ heading, style }) => html`<th scope="col" class="${style}">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${items.map(
          (item) =>
            html`<tr>
              ${columns.map((column) => tableCell(column, item))}
            </tr>`,
        )}
      </tbody>
    </table>
  </div>`;
}

export function pager(
  { page, hasMore }: Paged<unknown>,
  path: string,
  query: Record<string, string> = {},
  anchor = '',
): Html {
  const link = (label: string, to: number): Html =>
    html`<a
      class="button quiet"
      href="${path}?${String(new URLSearchParams({ ...query, page: String(to) }))}${anchor}"
      >${label}</a
    >`;
  if (page === 1 && !hasMore) return html``;
  return html`<nav class="row" aria-label="Pages">
    ${page > 1 && link('Previous', page - 1)}<span class="meta">Page ${page}</span
    >${hasMore && link('Next', page + 1)}
  </nav>`;
}
