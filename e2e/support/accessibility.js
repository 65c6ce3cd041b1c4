import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function violations(page) {
  const results = await new AxeBuilder({ page }).withTags(WCAG_AA).setLegacyMode().analyze();
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
  );
}

/** axe finds nothing on the screen. It looks again for a moment, as a fade lowers contrast while it runs. */
export async function expectAccessible(page) {
  await expect(async () => expect(await violations(page)).toEqual([])).toPass({ timeout: 30_000 });
}
