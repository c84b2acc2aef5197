/** The stylesheet of every web page. Serve it as a file: `html` would escape it. */
export const PAGE_CSS = `
:root {
  color-scheme: dark;
  --page: #050816; --card: #0b1020; --raised: #111827; --line: #1f2937; --outline: #4b5563;
  --text: #f9fafb; --dim: #9ca3af; --link: #93c5fd; --pill: #bfdbfe; --action: #2563eb;
  --good: #22c55e; --bad: #f97373; --warn: #f59e0b;
}
* { box-sizing: border-box; }
[hidden] { display: none !important; }
body {
  margin: 0; background: var(--page); color: var(--text); overflow-wrap: break-word;
  font: 14px/1.45 Inter, system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
}
main { max-width: 1080px; margin: 0 auto; padding: 24px 16px 48px; display: grid; gap: 16px; }
main > *, .columns > *, .stack > * { min-width: 0; }
h1 { margin: 0; font-size: 24px; font-weight: 800; }
h2 { margin: 0; font-size: 16px; font-weight: 700; }
p { margin: 0; }
a { color: var(--link); font-weight: 600; text-decoration: none; }
a:hover { text-decoration: underline; }
code { font: 12px ui-monospace, Menlo, Consolas, monospace; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }

.card {
  display: grid; gap: 12px; align-content: start; grid-template-columns: minmax(0, 1fr);
  background: var(--card); border: 1px solid var(--line); border-radius: 14px; padding: 14px;
}
.columns { display: grid; gap: 16px; grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr)); }
.stack { display: grid; gap: 12px; align-content: start; }
.row { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; }
.spread { display: flex; flex-wrap: wrap; gap: 8px 16px; align-items: center; justify-content: space-between; }
.dim { color: var(--dim); }
.meta { color: var(--dim); font-size: 12px; }
.amount { font-variant-numeric: tabular-nums; text-align: right; white-space: nowrap; }
.good { color: var(--good); }
.bad { color: var(--bad); }
.warn { color: var(--warn); }
.notice { border: 1px solid currentColor; border-radius: 14px; padding: 10px 14px; background: var(--raised); }
.badge {
  display: inline-block; border: 1px solid currentColor; border-radius: 999px; padding: 1px 9px;
  font-size: 12px; font-weight: 700; white-space: nowrap;
}

.scroll { overflow-x: auto; }
table { width: 100%; border-collapse: collapse; }
th { color: var(--dim); font-size: 12px; font-weight: 600; text-align: left; }
th, td { padding: 8px 12px 8px 0; }
th:last-child, td:last-child { padding-right: 0; }
td { border-top: 1px solid var(--line); }

form { margin: 0; }
label { display: grid; gap: 4px; color: var(--dim); font-size: 12px; }
label.check { display: flex; gap: 8px; align-items: center; min-height: 44px; color: var(--text); font-size: 14px; }
input, select {
  width: 100%; min-height: 44px; padding: 8px 12px; font: inherit; font-size: 14px; color: var(--text);
  background: var(--raised); border: 1px solid var(--outline); border-radius: 10px;
}
input[type='checkbox'], input[type='radio'] { flex: none; width: 20px; min-height: 20px; margin: 0; accent-color: var(--action); }
button, .button {
  display: inline-flex; align-items: center; justify-content: center; min-height: 44px; padding: 0 18px;
  font: inherit; font-weight: 700; color: var(--text); background: var(--action);
  border: 1px solid transparent; border-radius: 999px; cursor: pointer;
}
button.quiet, .button.quiet { color: var(--pill); background: var(--raised); border-color: var(--outline); }
button:hover, .button:hover { filter: brightness(1.15); text-decoration: none; }
button:active, .button:active { filter: brightness(0.85); }
button:disabled { opacity: 0.5; cursor: not-allowed; }
`;
