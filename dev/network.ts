import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { SettingsError } from '../server/src/runtime/settings.ts';

export const LOOPBACK_HOST = '127.0.0.1';

/** Keyed by the environment variable that overrides each port. */
export const PORTS = {
  API_PORT: Number(process.env.API_PORT ?? 4000),
  APP_PORT: Number(process.env.APP_PORT ?? 8081),
  INBOX_PORT: Number(process.env.INBOX_PORT ?? 1080),
  SMTP_PORT: Number(process.env.SMTP_PORT ?? 1025),
};

async function isPortFree(port: number, host: string): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

export async function assertPortsFree(): Promise<void> {
  for (const [variable, port] of Object.entries(PORTS)) {
    // Expo binds `localhost`, which may resolve to the IPv6 loopback address.
    if ((await isPortFree(port, LOOPBACK_HOST)) && (await isPortFree(port, 'localhost'))) continue;
    throw new SettingsError(
      `Port ${port} is in use. Stop the program that uses it, or set ${variable} to a free port.`,
    );
  }
}

/** Returns the address at which a phone on the same network reaches this computer. */
export function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((info) => info?.family === 'IPv4' && !info.internal);
  const address = process.env.API_HOST ?? lanInterface?.address;
  if (!address)
    throw new SettingsError('No network found. Join the same Wi-Fi as the phone, or set API_HOST.');
  return address;
}
