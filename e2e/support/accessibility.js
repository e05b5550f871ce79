import { AxeBuilder } from '@axe-core/playwright';

// These rules are about a desktop browser's keyboard focus, which a phone does not have.
const KEYBOARD_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

const EMPTY_SCRIPT = ';';

/** Resolves one line for each serious or critical axe violation on the page. */
export const listSeriousViolations = async page => {
  // AxeBuilder evaluates its whole source on each run, which takes longer than the audit.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? EMPTY_SCRIPT : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules(KEYBOARD_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
};
