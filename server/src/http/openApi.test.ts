import { routes } from '@wallet/core/contract';
import { expect, test } from 'vitest';
import { Scene } from '../testing/scene';

const scene = new Scene('embedded');

test('/openapi.json lists every route of the contract, and the server serves each', async () => {
  const { paths } = await (await fetch(`${scene.sandbox.url}/openapi.json`)).json();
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
