import { expect, it } from 'vitest';
import { html } from './html';

it('keeps a value as text, in an element and in an attribute', () => {
  const escaped = '&#60;b&#62;&#34;&#39;&#38;';
  const typed = `<b>"'&`;
  expect(String(html`<p title="${typed}">${typed}</p>`)).toBe(`<p title="${escaped}">${escaped}</p>`);
});

it('nests templates and lists, and leaves out what is absent but not zero', () => {
  const content = [html`<i>${'<'}</i>`, ['>', 0, 1n], undefined, null, false as const];
  expect(String(html`<p>${content}</p>`)).toBe('<p><i>&#60;</i>&#62;01</p>');
});
