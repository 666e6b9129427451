export interface Merge {
  sourceId: string;
  targetId: string;
}

/** The returned function gives the id that a story has after all of `merges`. */
export function createMergeResolver(merges: Merge[]): (storyId: string) => string {
  const finalIds = new Map<string, string>();
  for (const { sourceId, targetId } of merges.toReversed()) finalIds.set(sourceId, finalIds.get(targetId) ?? targetId);
  return (storyId) => finalIds.get(storyId) ?? storyId;
}
