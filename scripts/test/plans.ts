import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { ROOT } from '../run.js';
import type { Stage } from './runStages';
import { jest, npmScript, playwright, script, type Step, vitest } from './steps';

/** They sweep every route, live through many months, start and kill servers, or fill memory. */
const LONG = [
  'proofs/{contract,faults,simulation}/**',
  'proofs/release/{backup,nativeProjects}.test.ts',
  'cli/src/{serve,processes/processes}.test.ts',
  '**/fourteenMonths.test.ts',
  '**/kill*.test.ts',
  '**/sheets/limits.test.ts',
].map((files) => `--exclude=${files}`);

/** Of the machine's cores. They meet real time-outs, so they leave room for their databases and processes. */
const LONG_SHARE = 0.75;

/** A page costs ten times what a test under Jest does, so the other specs are left to `test:all`. */
const MAIN_JOBS = ['journey', 'convert', 'billPaying', 'billPlans', 'employer', 'doubleTap'].map(
  (name) => `e2e/${name}.spec.ts`,
);
const AS_IOS = '--selectProjects=ios';

const inBrowser = (specs: string[] = []): Step[] => [
  script('buildWeb'),
  script('installBrowser'),
  playwright(specs),
];

export function usualStages(): Stage[] {
  return [[[script('buildCli'), vitest('server', LONG)], [jest([AS_IOS])], inBrowser(MAIN_JOBS)]];
}

export function allStages(): Stage[] {
  const onEmbedded = vitest('server, embedded', ['server/src/features', ...LONG], {
    env: { TEST_ENGINE: 'embedded' },
    share: LONG_SHARE,
  });
  return [
    // Packing also builds the command and the web app, so it ends before any test uses them.
    [[npmScript('lint')], [npmScript('build:native')], [npmScript('test:package'), npmScript('typecheck')]],
    // Nor do the long tests share the machine with a browser.
    [[vitest('server', [], { share: LONG_SHARE }), onEmbedded]],
    [[jest([])], inBrowser()],
  ];
}

/** The server tests in each folder that changed, the app tests that import a change, and the specs that changed. */
export function changedStages(since = 'HEAD'): Stage[] {
  const git = (...args: string[]): string[] =>
    execFileSync('git', args, { cwd: ROOT, encoding: 'utf8' }).split('\n');
  const changed = [
    ...git('diff', '--name-only', since),
    ...git('ls-files', '--others', '--exclude-standard'),
  ];
  const matching = (pattern: RegExp): string[] => changed.filter((file) => pattern.test(file));

  const folders = matching(/^((core|server|sandbox|cli|testkit)\/src|proofs)\//).map(
    (file) => `${path.posix.dirname(file).replace(/\/(testing|examples)$/, '')}/`,
  );
  if (matching(/^server\/migrations\//).length > 0) folders.push('proofs/release/');
  const specs = matching(/^e2e\/.*\.spec\.ts$/);
  return [
    [
      folders.length > 0
        ? [script('buildCli'), vitest('server', ['--passWithNoTests', ...folders, ...LONG])]
        : [],
      matching(/^(app|core)\//).length > 0
        ? [jest([`--changedSince=${since}`, '--passWithNoTests', AS_IOS])]
        : [],
      specs.length > 0 ? inBrowser(['--pass-with-no-tests', ...specs]) : [],
    ],
  ];
}
