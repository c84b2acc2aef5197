import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { APP_FOLDER, EXPO_CLI, EXPO_ENV, phoneCommand } from './expo';
import { ROOT } from './run.js';

/** Home routers use the first range; containers and VPNs tend to use the others. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

function localNetworkAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flatMap((list = []) =>
    list.map(({ address }) => address),
  );
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}

const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME || localNetworkAddress();
const port = process.env.PORT || '4000';
if (!host) {
  console.error(
    "This computer is on no local network. Join the phone's Wi-Fi, or set REACT_NATIVE_PACKAGER_HOSTNAME to an address that the phone can reach.",
  );
  process.exit(1);
}

const running = new AbortController();

/** When either program ends, so does the other. */
function start(args: string[], cwd: string, env: NodeJS.ProcessEnv): void {
  const child = spawn(process.execPath, args, { cwd, env, stdio: 'inherit' });
  running.signal.addEventListener('abort', () => child.kill());
  child.on('exit', (code) => {
    if (!running.signal.aborted) process.exitCode = code ?? 1;
    running.abort();
  });
}

function sandboxAnswers(): Promise<boolean> {
  return fetch(`http://127.0.0.1:${port}/health`, { signal: running.signal }).then(
    ({ ok }) => ok,
    () => false,
  );
}

for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => running.abort());

start(['--import', 'tsx', 'cli/src/main.ts', 'sandbox', '--lan'], ROOT, { ...process.env, PORT: port });
while (!running.signal.aborted && !(await sandboxAnswers())) await sleep(250);

if (!running.signal.aborted) {
  console.log(`
Any phone's browser:  http://${host}:${port}/app/
Android, by cable:    npm run phone -- android    (needs Android Studio's SDK)
iPhone, by cable:     npm run phone -- ios        (needs a Mac with Xcode)
The QR code opens only in Expo Go for SDK 57 on Android. See docs/release/native-build.md.
`);
  start([EXPO_CLI, ...phoneCommand(process.argv.slice(2))], APP_FOLDER, {
    ...EXPO_ENV,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_PUBLIC_API_URL: `http://${host}:${port}`,
  });
}
