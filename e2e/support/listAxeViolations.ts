import { AxeBuilder } from '@axe-core/playwright';

/** One line per accessibility violation on the page. */
export async function listAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(' | ')}`);
}
