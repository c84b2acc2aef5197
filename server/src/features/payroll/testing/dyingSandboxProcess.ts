import { setImmediate } from 'node:timers/promises';
import { startSandbox } from '@wallet/sandbox';

// Tells its parent the server's address, then dies by SIGKILL at the named moment of the first post.
const [dataDir = '', moment, databaseUrl] = process.argv.slice(2);
const { url, db } = await startSandbox({ port: 0, standInPort: 0, dataDir, databaseUrl });
const { transaction } = db;

db.transaction = async (work) => {
  let isPosting = false;
  const dieIf = (now: string): void => {
    if (isPosting && moment === now) process.kill(process.pid, 'SIGKILL');
  };
  const result = await transaction(async (tx) => {
    const outcome = await work({
      ...tx,
      async writeWithCommit(sql, params) {
        isPosting = sql.includes('insert into transactions');
        const written = tx.query(sql, params);
        await setImmediate();
        dieIf('amid its writes');
        await written;
      },
    });
    dieIf('before its commit');
    return outcome;
  });
  dieIf('before its reply');
  return result;
};
process.once('disconnect', () => process.exit());
process.send?.(url);
