import type { Queryable } from './database';

type ColumnType =
  'uuid' | 'text' | 'bigint' | 'integer' | 'boolean' | 'numeric' | 'date' | 'timestamptz' | 'json' | 'jsonb';

/** Writes any number of rows with one statement. */
export type RowWriter<Row> = (db: Queryable, rows: readonly Row[]) => Promise<unknown>;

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

/** Describes a table's row once, for set-based reads and writes. Fields are the columns in camel case. */
export function defineTable<Row>(name: string, types: Record<Field<Row>, ColumnType>): Table<Row> {
  const allFields = Object.keys(types) as Field<Row>[];
  const isJson = (field: Field<Row>): boolean => types[field].startsWith('json');

  function writer<Part>(fields: Field<Row>[], statement: (source: string) => string): RowWriter<Part> {
    // JSON travels as text, because the two drivers encode arrays of it differently.
    const arrays = fields.map((field, index) => `$${index + 1}::${isJson(field) ? 'text' : types[field]}[]`);
    const sql = statement(`unnest(${arrays.join(', ')}) as given (${fields.map(columnOf).join(', ')})`);
    const valuesOf = (field: Field<Row>, rows: readonly Row[]): unknown[] =>
      isJson(field)
        ? rows.map((row) => (row[field] === null ? null : JSON.stringify(row[field])))
        : rows.map((row) => row[field]);
    return (db, rows) =>
      db.query(
        sql,
        fields.map((field) => valuesOf(field, rows as unknown as Row[])),
      );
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
