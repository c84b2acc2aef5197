import { z } from 'zod';
import { SAMPLE_ADMINISTRATOR } from '../../sandbox/src/sampleData';
import { SAMPLE_HOLDERS, UNCLAIMED_SAMPLES } from '../../sandbox/src/sampleWallets';
import { startSandbox } from '../../sandbox/src/sandbox';
import { packagePath } from '../../server/src/packagePath';

const port = z.coerce.number().int().min(0).max(65_535);
const environment = z.object({
  PORT: port.default(4000),
  STANDIN_PORT: port.default(4001),
  DATA_DIR: z.string().min(1).default('.data'),
  DATABASE_URL: z.string().optional(),
});

export async function runSandbox({ lan }: { lan?: boolean }): Promise<void> {
  const { data: settings, error } = environment.safeParse(process.env);
  if (!settings) throw new Error(z.prettifyError(error));

  const sandbox = await startSandbox({
    port: settings.PORT,
    standInPort: settings.STANDIN_PORT,
    dataDir: settings.DATA_DIR,
    databaseUrl: settings.DATABASE_URL,
    webDir: packagePath('dist/web'),
    lan,
  });
  const [newcomer] = UNCLAIMED_SAMPLES;
  console.log(`
Payroll Wallet sandbox

  App             ${sandbox.url}/app/
  Employer pages  ${sandbox.url}/admin
  Console         ${sandbox.standInUrl}

Sign in to the app as ${SAMPLE_HOLDERS[0].email}, and to the employer pages as ${SAMPLE_ADMINISTRATOR}.
Sign-in codes arrive in the console's mailbox.
To enroll, use any other address with employer code DEMO, ID ${newcomer.employeeId} and date of birth ${newcomer.dob}.
`);

  // Under npm, Ctrl-C arrives twice; a second signal must not cut the shutdown short.
  await new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve);
  });
  await sandbox.close();
}
