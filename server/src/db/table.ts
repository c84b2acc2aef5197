import type { Queryable } from './database';

type ColumnType =
  'uuid' | 'text' | 'bigint' | 'integer' | 'boolean' | 'numeric' | 'date' | 'timestamptz' | 'json' | 'jsonb';

/** A statement that reads and writes one table only, and so can be joined with those of other tables. */
export interface TableWrite {
  table: string;
  sql: string;
  params: unknown[];
}

/** Writes any number of rows. */
export interface RowWriter<Row> {
  (db: Queryable, rows: readonly Row[]): Promise<unknown>;
  statementFor?(rows: readonly Row[]): TableWrite;
}

export function tableWriter<Row>(
  table: string,
  sql: string,
  paramsOf: (rows: readonly Row[]) => unknown[],
): RowWriter<Row> {
  const write: RowWriter<Row> = (db, rows) => db.query(sql, paramsOf(rows));
  write.statementFor = (rows) => ({ table, sql, params: paramsOf(rows) });
  return write;
}

type Field<Row> = keyof Row & string;

export interface Table<Row> {
  /** The select list that reads a `Row`, qualified by the table's name. */
  columns: string;
  /** `select` with those columns `from` the table. */
  select: string;
  insert: RowWriter<Row>;
  /** An insert with an `on conflict` clause. */
  upsert(onConflict: string): RowWriter<Row>;
  /** Sets these fields on the rows with the same key. */
  update<Key extends Field<Row>, Changed extends Field<Row>>(
    key: Key,
    fields: Changed[],
  ): RowWriter<Pick<Row, Key | Changed>>;
}

const columnOf = (field: string): string => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** JSON travels as text, because the two drivers encode arrays of it differently. Dates and rates already are text. */
const sentAs = (type: ColumnType): ColumnType => (/json|date|numeric/.test(type) ? 'text' : type);

/** Describes a table's row once, for set-based reads and writes. Fields are the columns in camel case. */
export function defineTable<Row>(name: string, types: Record<Field<Row>, ColumnType>): Table<Row> {
  const allFields = Object.keys(types) as Field<Row>[];
  const isJson = (field: Field<Row>): boolean => types[field].startsWith('json');

  function writer<Part>(fields: Field<Row>[], statement: (source: string) => string): RowWriter<Part> {
    const arrays = fields.map((field, index) => `$${index + 1}::${sentAs(types[field])}[]`);
    const sql = statement(`unnest(${arrays.join(', ')}) as given (${fields.map(columnOf).join(', ')})`);
    const valuesOf = (field: Field<Row>, rows: readonly Row[]): unknown[] =>
      isJson(field)
        ? rows.map((row) => (row[field] === null ? null : JSON.stringify(row[field])))
        : rows.map((row) => row[field]);
    return tableWriter(name, sql, (rows) => fields.map((field) => valuesOf(field, rows as unknown as Row[])));
  }

  const given = (field: Field<Row>): string => `given.${columnOf(field)}::${types[field]}`;
  const upsert = (onConflict: string): RowWriter<Row> =>
    writer(
      allFields,
      (source) =>
        `insert into ${name} (${allFields.map(columnOf).join(', ')})
         select ${allFields.map(given).join(', ')} from ${source} ${onConflict}`,
    );
  const columns = allFields.map((field) => `${name}.${columnOf(field)} as "${field}"`).join(', ');

  return {
    columns,
    select: `select ${columns} from ${name}`,
    insert: upsert(''),
    upsert,
    update: (key, fields) =>
      writer(
        [key, ...fields],
        (source) =>
          `update ${name} set ${fields.map((field) => `${columnOf(field)} = ${given(field)}`).join(', ')}
           from ${source} where ${name}.${columnOf(key)} = ${given(key)}`,
      ),
  };
}

/**
 * `any` of a list, for a look-up by key that most requests make. It hides the list's length from the planner, which
 * would otherwise plan each short list anew, at more cost than running it.
 */
export const anyOf = (place: number, type: 'uuid' | 'text'): string =>
  `any ((select $${place}::${type}[])::${type}[])`;

export function indexBy<Row>(rows: readonly Row[], keyOf: (row: Row) => string): Map<string, Row> {
  return new Map(rows.map((row) => [keyOf(row), row]));
}

export function groupBy<Row, Key>(rows: readonly Row[], keyOf: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}
