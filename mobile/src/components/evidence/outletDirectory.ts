import type { Comparison, OutletLabel } from '@elsesaid/domain';

export type LinkedOutlet = OutletLabel & { articleUrl: string };
export type GetOutlet = (outletId: string) => LinkedOutlet;

/** An analysis names outlets by id; the returned function gives the name and the article for each. */
export function createOutletDirectory({ headlines, analysis }: Comparison): GetOutlet {
  const entries = [...headlines, ...(analysis?.frames ?? [])];
  const outlets = new Map(
    entries.map(({ outletId, outlet, articleUrl }) => [outletId, { id: outletId, name: outlet, articleUrl }]),
  );
  return (outletId) => outlets.get(outletId) ?? { id: outletId, name: outletId, articleUrl: '' };
}
