import { openEmbedded } from '../embedded';

// Commits numbered rows until it is killed, and tells its parent of each commit.
const db = await openEmbedded(String(process.argv[2]));
await db.query('create table commits (number integer primary key)');
for (let number = 1; process.connected; number += 1) {
  await db.transaction((tx) => tx.query('insert into commits values ($1)', [number]));
  await new Promise((sent) => process.send?.(number, sent));
  await new Promise((resume) => setTimeout(resume, 5));
}
await db.close();
