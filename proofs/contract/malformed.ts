import type { RouteSpec } from '@wallet/core/contract';
import { routeTarget } from '@wallet/core/routeTarget';
import type { Call } from '@wallet/testkit';
import type { z } from 'zod';

export interface Variant {
  label: string;
  call: Call;
  /** Whether no reading of the contract could accept it. */
  invalid: boolean;
}

/** Values as JSON source, since some cannot be written any other way. Each fits in a body of 16 KB. */
const NEVER_VALID = {
  negative: '-1',
  fractional: '100.5',
  'past 2^53': '9007199254740993',
  'past 2^63': '99999999999999999999',
  infinite: '1e400',
  NUL: '"a\\u0000b"',
  'a lone surrogate': '"a\\ud800"',
  'long text': `"${'9'.repeat(5000)}"`,
  'deep lists': `${'['.repeat(6000)}${']'.repeat(6000)}`,
  'deep objects': `${'{"a":'.repeat(2000)}1${'}'.repeat(2000)}`,
  'a prototype': '{"__proto__":{"isAdmin":true}}',
};
const ODD = {
  zero: '0',
  'the largest amount': '10000000000000',
  null: 'null',
  true: 'true',
  empty: '""',
  'digits as text': '"100"',
  'an unknown code': '"ZZZ"',
  'an unknown region': '"ZZ"',
  'a name that objects have': '"constructor"',
  'the nil id': '"00000000-0000-0000-0000-000000000000"',
  'the last date': '"9999-12-31"',
  'no such date': '"2023-02-30"',
  quotes: JSON.stringify(`'"\\%_{},;--`),
  'line breaks and emoji': JSON.stringify('İ\r\n\u202e😀'),
};
/** As they stand in a URL. */
const NEVER_VALID_IN_URL = { NUL: 'a%00b', 'long text': '9'.repeat(5000) };
const ODD_IN_URL = {
  'a lone surrogate': '%ED%A0%80',
  'a broken escape': '%zz',
  negative: '-1',
  fractional: '1.5',
  infinite: '1e400',
  ...Object.fromEntries(
    Object.entries(ODD).map(([name, json]) => [name, encodeURIComponent(JSON.parse(json))]),
  ),
};
const MARK = 'MARKED';
const AS_JSON = { 'content-type': 'application/json' };

const fieldsOf = (schema: z.ZodType | undefined): string[] =>
  Object.keys((schema as z.ZodObject | undefined)?.shape ?? {});

function variants<Value>(
  where: string,
  [neverValid, odd]: [Record<string, Value>, Record<string, Value>],
  callWith: (value: Value) => Call,
): Variant[] {
  return Object.entries({ ...odd, ...neverValid }).map(([name, value]) => ({
    label: `${where}: ${name}`,
    call: callWith(value),
    invalid: name in neverValid,
  }));
}

/** The body with each of `fields` spoiled in turn, as JSON source. */
export function spoiledFields(body: unknown, fields: string[], callWith: (json: string) => Call): Variant[] {
  return fields.flatMap((field) => {
    const source = JSON.stringify({ ...(body as object), [field]: MARK });
    return variants(field, [NEVER_VALID, ODD], (json) => callWith(source.replace(`"${MARK}"`, () => json)));
  });
}

function spoiledUrls(call: Call, spec: RouteSpec, part: 'params' | 'query'): Variant[] {
  return fieldsOf(spec[part]).flatMap((field) => {
    const { method, url } = routeTarget(call.route, { ...call, [part]: { ...call[part], [field]: MARK } });
    const twice: Record<string, string> = part === 'query' ? { twice: `1&${field}=2` } : {};
    return variants(`${part}.${field}`, [{ ...NEVER_VALID_IN_URL, ...twice }, ODD_IN_URL], (text) => ({
      ...call,
      route: `${method} ${url.replace(MARK, () => text)}`,
      query: {},
    }));
  });
}

function spoiledBodies(call: Call, spec: RouteSpec): Variant[] {
  const json = JSON.stringify(call.body ?? {});
  const unreadable = {
    'cut short': json.slice(0, -1),
    'a list': '[]',
    'a number': '7',
    'deep lists': NEVER_VALID['deep lists'],
    'a prototype': NEVER_VALID['a prototype'],
    'too large': `{"pad":"${'a'.repeat(17_000)}"}`,
    'not UTF-8': Buffer.from([0xff, 0xfe, 0x00, 0xd8]),
    'a broken workbook': Buffer.from('PK\x03\x04\0\0\0\0'),
  };
  const bodies = { ...unreadable, null: 'null', empty: '' };
  const types = ['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data', 'nonsense', ''];
  return [
    ...variants<string | Buffer>('body', spec.body ? [unreadable, bodies] : [{}, bodies], (body) => ({
      ...call,
      body,
      headers: AS_JSON,
    })),
    ...types.map((type) => ({
      label: `content type: ${type}`,
      call: { ...call, body: json, headers: { 'content-type': type } },
      invalid: spec.body !== undefined,
    })),
  ];
}

/** Every way of spoiling a good call, made from the route's schemas. */
export function malformed(call: Call, spec: RouteSpec): Variant[] {
  const badKeys = { long: 'k'.repeat(201), 'not ASCII': 'clé', empty: '' };
  return [
    ...spoiledUrls(call, spec, 'params'),
    ...spoiledUrls(call, spec, 'query'),
    ...spoiledFields(call.body, fieldsOf(spec.body), (body) => ({ ...call, body, headers: AS_JSON })),
    ...(call.route.startsWith('GET') ? [] : spoiledBodies(call, spec)),
    ...(spec.keyed
      ? variants('key', [badKeys, {}], (key) => ({ ...call, headers: { 'idempotency-key': key } }))
      : []),
  ];
}
