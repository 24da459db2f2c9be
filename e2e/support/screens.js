import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './fixtures.js';
import { screensVariant } from './screensVariant.js';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screens', screensVariant.name);
const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// Longer than a camera move plus MapLibre's colour transition.
const ANIMATION_WAIT_MS = 900;

async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/**
 * Defines one picture of `npm run screens`. `openState` drives the page to the state; the picture is then written in
 * light and dark, and checked against WCAG AA. Pass `changesOperator` to receive the `operator` fixture.
 */
export function defineScreen(name, openState, { changesOperator = false } = {}) {
  async function captureScreen(fixtures) {
    const { page } = fixtures;
    await openState(fixtures);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      expect.soft(await listAccessibilityViolations(page)).toEqual([]);
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.${colorScheme}.png`) });
    }
  }

  if (changesOperator) {
    // The tag lets a run with several workers leave out the pictures that would disturb the others.
    test(name, { tag: '@operator' }, ({ page, context, t, firebasePorts, operator }) =>
      captureScreen({ page, context, t, firebasePorts, operator }),
    );
  } else {
    test(name, ({ page, context, t, firebasePorts }) => captureScreen({ page, context, t, firebasePorts }));
  }
}
