import { AxeBuilder } from '@axe-core/playwright';

// These rules are about a desktop browser's keyboard focus, which a phone does not have.
const KEYBOARD_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

/** Resolves one line for each serious or critical axe violation on the page. */
export const listSeriousViolations = async page => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(KEYBOARD_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
};
