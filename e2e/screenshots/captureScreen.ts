import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../../dev/serverPackages';
import type { Device } from '../support/Device';
import { waitForAnimations } from './waitForAnimations';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist/screenshots');
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const OTHER_VIEWPORTS = [
  { width: 320, height: 693 },
  { width: 430, height: 932 },
];

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The page has no frames, and this mode does not open a second page for the analysis.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // This rule asks for keyboard scrolling, which react-native-web's ScrollView lacks.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 300)}`),
    );
}

/**
 * Saves `<name>-<light|dark>-<width>.png`. A serious or critical accessibility violation fails the
 * test at its end, so the later screens are still captured.
 */
export async function captureScreen(
  { page }: Device,
  name: string,
  { allWidths = false }: { allWidths?: boolean } = {},
): Promise<void> {
  const originalViewport = page.viewportSize() ?? DEFAULT_VIEWPORT;
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);

  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [...(allWidths ? OTHER_VIEWPORTS : []), DEFAULT_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await waitForAnimations(page);
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
    }
    const violations = await findSeriousViolations(page);
    expect.soft(violations, `accessibility of ${name} in ${colorScheme}`).toEqual([]);
  }

  await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
  await page.setViewportSize(originalViewport);
}
