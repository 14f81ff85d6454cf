import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';

// A ScrollView needs no tab stop on a phone.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Returns one message for each element with a serious or critical axe violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  // Legacy mode analyses in the page itself, without opening a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `axe ${id}: ${removeStyling(node.html)}\n${node.failureSummary}`),
    );
}

function removeStyling(html: string): string {
  return html.replace(/ (class|style|dir)="[^"]*"/g, '');
}
