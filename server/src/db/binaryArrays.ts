/** Puts one element at `at`, and gives where it ends. */
type WriteElement = (bytes: Buffer, element: never, at: number) => number;

interface ElementType {
  id: number;
  mostBytes(element: never): number;
  write: WriteElement;
}

const HEADER_BYTES = 20;
const LENGTH_BYTES = 4;
const POSTGRES_EPOCH_MS = Date.UTC(2000, 0, 1);
const UUID_LENGTH = 36;
const UUID_BYTE_PLACES = [0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34];
const HEX_VALUES = Array.from({ length: 128 }, (_, code) => Number.parseInt(String.fromCharCode(code), 16));

function writeUuid(bytes: Buffer, id: string, start: number): number {
  let at = start;
  for (const place of UUID_BYTE_PLACES) {
    const byte =
      (HEX_VALUES[id.charCodeAt(place)] ?? NaN) * 16 + (HEX_VALUES[id.charCodeAt(place + 1)] ?? NaN);
    if (Number.isNaN(byte) || id.length !== UUID_LENGTH) throw new TypeError('An id is not a UUID');
    bytes[at++] = byte;
  }
  return at;
}

const fixed = (id: number, size: number, write: WriteElement): ElementType => ({
  id,
  mostBytes: () => size,
  write,
});

const ELEMENT_TYPES: Record<string, ElementType> = {
  boolean: fixed(16, 1, (bytes, flag: boolean, at) => bytes.writeUInt8(Number(flag), at)),
  bigint: fixed(20, 8, (bytes, figure: bigint | number, at) => bytes.writeBigInt64BE(BigInt(figure), at)),
  integer: fixed(23, 4, (bytes, figure: number, at) => bytes.writeInt32BE(figure, at)),
  timestamptz: fixed(1184, 8, (bytes, time: Date, at) =>
    bytes.writeBigInt64BE(BigInt(time.getTime() - POSTGRES_EPOCH_MS) * 1000n, at),
  ),
  uuid: fixed(2950, 16, writeUuid),
  text: {
    id: 25,
    mostBytes: (text: string) => text.length * 3,
    write: (bytes, text: string, at) => at + bytes.write(text, at),
  },
};

function encode({ id, mostBytes, write }: ElementType, elements: never[]): Buffer {
  let room = HEADER_BYTES;
  for (const element of elements) room += LENGTH_BYTES + mostBytes(element ?? '');
  const bytes = Buffer.allocUnsafe(room);
  // One dimension, may hold nulls, the element type, the length, counted from 1.
  let at = [1, 1, id, elements.length, 1].reduce((next, field) => bytes.writeInt32BE(field, next), 0);
  for (const element of elements) {
    const isNull = element === null || element === undefined;
    const end = isNull ? at + LENGTH_BYTES : write(bytes, element, at + LENGTH_BYTES);
    bytes.writeInt32BE(isNull ? -1 : end - at - LENGTH_BYTES, at);
    at = end;
  }
  return bytes.subarray(0, at);
}

/**
 * Turns the lists that a statement casts, as in `$1::uuid[]`, into PostgreSQL's binary form. The driver would send
 * them as text, which costs both sides about a tenth of their time to escape and to parse.
 */
export function listEncoderFor(sql: string): (params: unknown[]) => unknown[] {
  const types: (ElementType | undefined)[] = [];
  for (const [, place, type = ''] of sql.matchAll(/\$(\d+)::(\w+)\[\]/g))
    types[Number(place) - 1] = ELEMENT_TYPES[type];
  return (params) =>
    params.map((value, index) => {
      const type = types[index];
      return type && Array.isArray(value) ? encode(type, value as never[]) : value;
    });
}
