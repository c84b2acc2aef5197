import { startSandbox } from '../../../sandbox/src/sandbox';

// Tells its parent the server's address and then the stand-in's, and stops when the parent lets go.
const sandbox = await startSandbox({
  port: 0,
  standInPort: 0,
  dataDir: String(process.argv[2]),
  databaseUrl: process.env.DATABASE_URL,
});
process.once('disconnect', () => void sandbox.close());
process.send?.(sandbox.url);
process.send?.(sandbox.standInUrl);
