import { AxeBuilder } from '@axe-core/playwright';

/** One line per accessibility violation on the page. */
export async function listAxeViolations(page) {
  // Legacy mode skips a second page that only frames need, and `resultTypes` skips describing the nodes that pass.
  const builder = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await builder.analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(' | ')}`);
}
