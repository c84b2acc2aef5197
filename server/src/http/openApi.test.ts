import { routes } from '@wallet/core/contract';
import { send } from '@wallet/testkit';
import { Scene } from '@wallet/testkit/vitest';
import { expect, test } from 'vitest';

const scene = new Scene();

test('/openapi.json lists every route of the contract, and the server serves each', async () => {
  const { paths } = (await send(scene.sandbox.url, { route: 'GET /openapi.json' })).body;
  const listed = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const served = Object.keys(routes).filter((name) => {
    const [method, path] = name.split(' ');
    return scene.sandbox.server.http.hasRoute({ method, url: path.replace(/\{(\w+)\}/g, ':$1') });
  });
  expect(served).toEqual(Object.keys(routes));
  expect(listed.sort()).toEqual(served.sort());
});
