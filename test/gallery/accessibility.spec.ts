import { expectAccessible } from '../flows/support/accessibility.ts';
import { SCENES } from './catalogue.ts';
import { test } from './fixtures.ts';

for (const scene of SCENES) {
  test(`${scene.name} has no axe violation`, async ({ openScene }) => {
    await expectAccessible(await openScene(scene));
  });
}
