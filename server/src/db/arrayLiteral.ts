const NEEDS_ESCAPE = /["\\]/;

/**
 * Writes a flat array as PostgreSQL reads it; other values pass through. The driver can do this, but took a tenth
 * of the server's time for it, since it escapes every number and formats a list's one date again for each row.
 */
export function encodeArray(value: unknown): unknown {
  if (!Array.isArray(value)) return value;
  let previous: unknown = null;
  let text = 'NULL';
  const elements = (value as unknown[]).map((element) => {
    if (element !== previous) [previous, text] = [element, elementText(element)];
    return text;
  });
  return `{${elements.join()}}`;
}

function elementText(element: unknown): string {
  if (typeof element === 'string')
    return `"${NEEDS_ESCAPE.test(element) ? element.replace(/["\\]/g, '\\$&') : element}"`;
  if (element === null || element === undefined) return 'NULL';
  if (element instanceof Date) return element.toISOString();
  if (typeof element === 'number' || typeof element === 'bigint' || typeof element === 'boolean')
    return String(element);
  throw new TypeError('An array for the database may hold only text, numbers, booleans and dates');
}
