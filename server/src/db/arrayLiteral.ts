/** JSON and PostgreSQL escape quotes and backslashes alike, but not control characters. */
const ESCAPED_DIFFERENTLY = /\\[^"\\]/;

const isFigure = (element: unknown): boolean => ['number', 'bigint', 'boolean'].includes(typeof element);

/**
 * Writes a list of text, figures or times as PostgreSQL reads it, and leaves all else to the driver. The driver
 * escapes each element and formats a list's one time again for each row, which took a tenth of the server's time.
 */
export function encodeArray(value: unknown): unknown {
  if (!Array.isArray(value)) return value;
  const elements = value as unknown[];
  const [first] = elements;
  if (first instanceof Date && elements.every((element) => element === first))
    return `{${Array(elements.length).fill(first.toISOString()).join()}}`;
  if (elements.every(isFigure)) return `{${elements.join()}}`;
  if (!elements.every((element) => element === null || typeof element === 'string')) return value;
  const json = JSON.stringify(elements);
  return ESCAPED_DIFFERENTLY.test(json) ? value : `{${json.slice(1, -1)}}`;
}
