import { readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { expect, test } from '@playwright/test';
import { SCENES } from './catalogue.ts';

/** Omits layouts, and the root route, which only redirects. */
function listAppRoutes(): string[] {
  return readdirSync(new URL('../../app', import.meta.url), { recursive: true, encoding: 'utf8' })
    .filter(
      (file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx') && file !== 'index.tsx',
    )
    .map((file) => `/${file.replaceAll(sep, '/')}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, ''));
}

test('the catalogue has a scene for every route of the app', () => {
  expect(new Set(SCENES.map(({ route }) => route))).toEqual(new Set(listAppRoutes()));
});
