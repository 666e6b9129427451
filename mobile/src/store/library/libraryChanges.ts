import type { Library, LibraryChange } from '@elsesaid/domain';

export const EMPTY_LIBRARY: Library = { savedStories: {}, follows: {} };

/** Keeps the identity of every collection and document that `changes` do not touch. */
export function applyChanges(library: Library, changes: LibraryChange[]): Library {
  const result = { ...library };
  for (const { collection, id, document } of changes) {
    const isFirstChange = result[collection] === library[collection];
    const documents: Record<string, object> = isFirstChange ? { ...library[collection] } : result[collection];
    if (document) documents[id] = document;
    else delete documents[id];
    Object.assign(result, { [collection]: documents });
  }
  return result;
}

/**
 * Leaves at most one removal and one later addition per document. A removal keeps its position, because the additions
 * after it may need the room that it makes.
 */
export function appendChange(changes: LibraryChange[], change: LibraryChange): LibraryChange[] {
  const hasSameTarget = (other: LibraryChange) => other.collection === change.collection && other.id === change.id;
  const keptChanges = changes.filter((other) => !hasSameTarget(other) || other.document === null);
  return change.document === null && keptChanges.some(hasSameTarget) ? keptChanges : [...keptChanges, change];
}
