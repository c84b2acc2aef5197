/** Direction marks, zero-width spaces, soft hyphens and the rest of what Unicode draws as nothing. */
const INVISIBLE =
  /[\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufffb\u{1bca0}-\u{1bca3}\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}]/gu;
const SPACES_DOTS_AND_DASHES = /[\s.\u2010-\u2015\u2212-]/g;

function addressIn(text: string): string {
  const [, bracketed = text] = /^[^<>]*<([^<>]*)>$/.exec(text) ?? [];
  const [, linked = bracketed] = /^mailto:([^?]*)/i.exec(bracketed.trim()) ?? [];
  return linked.trim().toLowerCase();
}

const UNWRAP = {
  text: (text: string) => text,
  email: addressIn,
  phone: (text: string) => text.replace(/^tel:\s*/i, ''),
  signInCode: (text: string) => text.replace(SPACES_DOTS_AND_DASHES, ''),
  accountNumber: (text: string) => text.replace(SPACES_DOTS_AND_DASHES, '').toUpperCase(),
};

export type PastedKind = keyof typeof UNWRAP;

/**
 * What a person meant by an identifier, a code or an amount that came from a chat, a mail or a spreadsheet: without
 * invisible characters, outer spaces, and whatever is wrapped around its kind. Not for notes, whose emoji need joiners.
 */
export function tidyPasted(text: string, kind: PastedKind = 'text'): string {
  return UNWRAP[kind](text.replace(INVISIBLE, '').trim());
}
