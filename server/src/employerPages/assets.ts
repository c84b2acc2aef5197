import { PAGE_CSS } from './pageStyle';

export const ADMIN_CSS = `${PAGE_CSS}
header { border-bottom: 1px solid var(--line); }
header > div { max-width: 1080px; margin: 0 auto; padding: 10px 16px; }
main.narrow { max-width: 420px; padding-top: 12vh; }
.pill { display: inline-flex; align-items: center; min-height: 44px; padding: 0 14px; border-radius: 999px; color: var(--pill); }
.pill:hover { background: var(--raised); text-decoration: none; }
.pill[aria-current] { background: var(--action); color: var(--text); }
.figure { font-size: min(24px, 8.5cqi); font-weight: 800; font-variant-numeric: tabular-nums; }
.columns.figures { grid-template-columns: repeat(auto-fit, minmax(min(100%, 220px), 1fr)); }
.figures .card { gap: 2px; container-type: inline-size; }
.fields { display: grid; gap: 12px; align-items: end; grid-template-columns: repeat(auto-fill, minmax(min(100%, 200px), 1fr)); }
.account { display: flex; gap: 8px; align-items: center; justify-content: space-between; overflow-wrap: anywhere; }
.account button { white-space: nowrap; }
.search { display: flex; gap: 8px; align-items: end; }
.search label { flex: 1; }
.whole { white-space: nowrap; }
.notice { overflow-wrap: anywhere; }
.notice p { color: var(--text); }
th.amount { text-align: right; }
th.amount:not(:last-child), td.amount:not(:last-child) { padding-right: 24px; }
button.danger { color: var(--bad); background: var(--raised); border-color: var(--bad); }
input::file-selector-button { font: inherit; font-weight: 600; color: var(--pill); background: none; border: 0; padding: 3px 12px 3px 0; }
progress { width: 100%; height: 6px; accent-color: var(--link); }
summary { cursor: pointer; color: var(--link); font-weight: 600; padding: 12px 0; }
.lines { white-space: pre-line; }
fieldset { margin: 0; padding: 0; border: 0; min-width: 0; }
legend { padding: 0 0 8px; }
ul, ol { margin: 0; padding-left: 22px; }
.notice a, p a { text-decoration: underline; }
h1 { overflow-wrap: anywhere; }
main.printed { max-width: 780px; }
.paper { padding: 24px; background: #fff; color: #000; font-size: 16px; overflow-wrap: anywhere; }
.paper section + section { margin-top: 28px; padding-top: 28px; border-top: 1px solid #000; }
.paper strong { font-size: 30px; letter-spacing: 1px; }
.paper li { margin-bottom: 6px; }
@media print {
  :root { color-scheme: light; }
  body:has(.paper) { background: #fff; }
  main.printed { padding: 0; }
  main.printed nav { display: none; }
}
#rows { scroll-margin-top: 64px; }
details > :not(summary) { margin-bottom: 12px; }

/* On a phone each row is a block of labelled lines, so that no amount or cause is out of sight. */
@media (max-width: 720px) {
  .account { flex: 1 0 100%; }
  header nav.row { gap: 0; }
  header .pill { padding: 0 10px; }
  thead { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
  table, tbody, tbody tr { display: block; }
  tbody tr { padding: 10px 0; border-top: 1px solid var(--line); }
  tbody td[data-label] { display: grid; grid-template-columns: 96px minmax(0, 1fr); gap: 8px; align-items: baseline; padding: 2px 0; border: 0; text-align: left; white-space: normal; }
  tbody td::before { content: attr(data-label); color: var(--dim); font-size: 12px; }
  tbody td.blank[data-label] { display: none; }
}
`;

/** Shows that a sent form is being worked on. The pages work without it. */
export const ADMIN_SCRIPT = `
document.querySelector('[data-print]')?.addEventListener('click', () => print());
document.addEventListener('submit', ({ target: form }) => {
  const status = form.querySelector('[data-working]');
  if (!status) return;
  const buttons = form.querySelectorAll('button');
  const seconds = status.querySelector('time');
  const started = Date.now();
  const timer = setInterval(() => (seconds.textContent = Math.round((Date.now() - started) / 1000) + ' s'), 1000);
  const show = (working) => {
    for (const button of buttons) button.disabled = working;
    status.hidden = !working;
  };
  // Not at once: a disabled button would not be sent with its form.
  setTimeout(show, 0, true);
  addEventListener('pageshow', () => { clearInterval(timer); show(false); }, { once: true });
});
`;
