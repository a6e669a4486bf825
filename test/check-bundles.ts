// Exports the iOS and Android bundles, and checks their contents against their source maps.

import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { spawnExpo } from '../dev/expo.ts';

const API_URL = 'https://api.kerbside.example';

const SHIPPED_SOURCE_PATTERN = /^\/(index\.tsx$|app[/?]|src\/|core\/src\/|assets\/)/;
const TEST_SOURCE_PATTERN = /\.(test|spec)\.tsx?$/;
const BROWSER_PACKAGE_PATTERN = /\/node_modules\/(react-dom|react-native-web)\//;

const APP_FONTS = [
  'InterTight_800ExtraBold.ttf',
  'Inter_400Regular.ttf',
  'Inter_600SemiBold.ttf',
  'Inter_700Bold.ttf',
  'Ionicons.ttf',
];

const EXPECTED_FONTS_BY_PLATFORM = {
  ios: APP_FONTS,
  // expo-router imports this font unconditionally on Android.
  android: [...APP_FONTS, 'MaterialSymbols_400Regular.ttf'],
};

async function exportBundles(outputDirectory: string) {
  // --clear, because Metro's cache keeps the EXPO_PUBLIC_* values of an earlier run.
  // --no-bytecode, because the Hermes compiler has no build for Linux on Arm.
  const args = [
    'export',
    '--clear',
    '--no-bytecode',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  const [exitCode] = await once(spawnExpo('phone', args, { EXPO_PUBLIC_API_URL: API_URL }), 'exit');
  assert.equal(exitCode, 0, 'expo export failed');
}

async function readJson(filePath: string) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

function checkSources(sources: string[], expectedFonts: string[]) {
  const projectSources = sources.filter(
    (source) => source.startsWith('/') && !source.includes('/node_modules/'),
  );
  assert.ok(projectSources.includes('/app/_layout.tsx'), 'The source map lists no routes');
  assert.deepEqual(
    projectSources.filter(
      (source) => !SHIPPED_SOURCE_PATTERN.test(source) || TEST_SOURCE_PATTERN.test(source),
    ),
    [],
  );
  assert.deepEqual(
    sources.filter((source) => BROWSER_PACKAGE_PATTERN.test(source)),
    [],
  );

  const fontFiles = sources.filter((source) => /\.(ttf|otf)$/.test(source));
  assert.deepEqual(fontFiles.map((source) => path.basename(source)).sort(), expectedFonts);
}

async function checkBundle(outputDirectory: string, platform: 'ios' | 'android') {
  const { fileMetadata } = await readJson(path.join(outputDirectory, 'metadata.json'));
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = await readJson(`${bundlePath}.map`);
  checkSources(sources, EXPECTED_FONTS_BY_PLATFORM[platform]);

  const sizeMb = ((await stat(bundlePath)).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${sizeMb} MB, nothing from dev/ or test/`);
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'kerbside-bundles-'));
try {
  await exportBundles(outputDirectory);
  await checkBundle(outputDirectory, 'ios');
  await checkBundle(outputDirectory, 'android');
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}
