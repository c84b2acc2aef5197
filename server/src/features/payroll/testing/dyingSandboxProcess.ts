import { startSandbox } from '@wallet/sandbox';

// Tells its parent the server's address, then dies by SIGKILL at the named moment of the first post.
const [dataDir = '', moment, databaseUrl] = process.argv.slice(2);
const { url, db } = await startSandbox({ port: 0, standInPort: 0, dataDir, databaseUrl });
const { transaction } = db;

let slices = 0;

db.transaction = (work) =>
  transaction(async (tx) => {
    let now = '';
    const watch = (sql: string): void => {
      if (sql.includes('insert into import_slices')) now = 'before the run commits';
      if (sql.includes('insert into transactions') && (slices += 1) === 2) now = 'amid its second slice';
    };
    const query = <Row>(sql: string, params?: unknown[]): Promise<Row[]> => {
      watch(sql);
      return tx.query(sql, params);
    };
    const outcome = await work({
      ...tx,
      query,
      writeWithCommit: async (sql, params) => void (await query(sql, params)),
    });
    if (now === moment) process.kill(process.pid, 'SIGKILL');
    return outcome;
  });
process.once('disconnect', () => process.exit());
process.send?.(url);
