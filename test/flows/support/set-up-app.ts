import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { spawnExpo } from '../../../dev/expo.ts';

/** Exports and serves the browser app, unless APP_URL names a running one. Returns the teardown. */
export default async function setUpApp(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.APP_URL) return undefined;

  const outputDirectory = fileURLToPath(
    new URL(`../../../dev/browser/dist/${process.pid}`, import.meta.url),
  );
  const [exitCode] = await once(
    spawnExpo('browser', ['export', '--platform', 'web', '--output-dir', outputDirectory]),
    'exit',
  );
  if (exitCode !== 0) throw new Error(`expo export failed with exit code ${exitCode}`);

  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.FLOWS_EXPORT_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return async () => {
    server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
