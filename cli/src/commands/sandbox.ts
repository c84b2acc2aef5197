import { SAMPLE_ADMINISTRATOR, SAMPLE_HOLDERS, startSandbox, UNCLAIMED_SAMPLES } from '@wallet/sandbox';
import { z } from 'zod';
import { packagePath } from '../packagePath';
import { dataDir, port, postgresUrl, readEnvironment } from '../environment';
import { stopSignal } from '../stopSignal';

const environment = z.object({
  PORT: port.default(4000),
  STANDIN_PORT: port.default(4001),
  DATA_DIR: dataDir,
  DATABASE_URL: postgresUrl.optional(),
});

export async function runSandbox({ lan }: { lan?: boolean }): Promise<void> {
  const settings = readEnvironment(environment);
  const sandbox = await startSandbox({
    port: settings.PORT,
    standInPort: settings.STANDIN_PORT,
    dataDir: settings.DATA_DIR,
    databaseUrl: settings.DATABASE_URL,
    webDir: packagePath('dist/web'),
    lan,
  });
  const stopping = stopSignal();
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

  await stopping;
  await sandbox.close();
}
