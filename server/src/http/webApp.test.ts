import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { scratchFolder, scratchSandbox } from '@wallet/testkit/vitest';
import { expect, it } from 'vitest';

it("serves the app at each screen's address, and not in place of a missing file or route", async () => {
  const webDir = scratchFolder();
  writeFileSync(join(webDir, 'index.html'), '<p>The app</p>');
  writeFileSync(join(webDir, 'main.js'), 'start()');
  writeFileSync(join(webDir, 'main.js.gz'), gzipSync('start()'));
  const { url } = await scratchSandbox({ settings: { webAppDir: webDir } });

  for (const path of ['/', '/app', '/app/', '/app/bills', '/app/receipt/019b9206?from=mail.example']) {
    const response = await fetch(url + path);
    expect([response.status, await response.text()], path).toEqual([200, '<p>The app</p>']);
    expect(response.headers.get('content-security-policy'), path).toContain("script-src 'self'");
  }
  const script = await fetch(`${url}/app/main.js`);
  expect([script.headers.get('content-encoding'), await script.text()]).toEqual(['gzip', 'start()']);
  for (const [method, path] of [
    ['GET', '/app/old.js'],
    ['POST', '/app/bills'],
    ['GET', '/apps'],
  ])
    expect(await (await fetch(url + path, { method })).json(), path).toMatchObject({ code: 'NOT_FOUND' });
});
