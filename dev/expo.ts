import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const PROJECT_DIRECTORIES = {
  browser: fileURLToPath(new URL('browser', import.meta.url)),
  phone: fileURLToPath(new URL('..', import.meta.url)),
};

export type ExpoProject = keyof typeof PROJECT_DIRECTORIES;

/** Runs the Expo CLI on this terminal, without its account check and telemetry. */
export function spawnExpo(
  project: ExpoProject,
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: PROJECT_DIRECTORIES[project],
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // The browser project has no use for the QR code, the device menu or the native debugger.
      ...(project === 'browser' && { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...environment,
    },
  });
}
