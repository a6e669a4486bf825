import { routes } from '@kerbside/core';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';
import { createOpenApiDocument } from './openapi.ts';

const server = useTestServer();

test('docs/openapi.json is current (update it with `npm run openapi`)', async () => {
  const json = JSON.stringify(createOpenApiDocument(server.app), null, 2);

  await expect(`${json}\n`).toMatchFileSnapshot('../../../docs/openapi.json');
});

test('the server has no operation outside the route table', () => {
  const operations = Object.entries(createOpenApiDocument(server.app).paths).flatMap(
    ([path, item]) =>
      Object.keys(item).map(
        (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      ),
  );
  const expected = Object.values(routes).map(({ method, path }) => `${method} ${path}`);

  expect(operations.sort()).toEqual(expected.sort());
});
