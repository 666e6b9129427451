import { type Library, type LibraryChange, libraryChangeSchema } from '@elsesaid/domain';
import { z } from 'zod';
import { parseStoredJson } from '../parseStoredJson';
import { getUserStorage } from '../userStorage';
import { applyChanges, EMPTY_LIBRARY } from './libraryChanges';

// Each confirmed document has its own key, whose value is the change that adds it.
const DOCUMENT_KEY_PREFIX = 'library/v1/documents/';
const PENDING_CHANGES_KEY = 'library/v1/pendingChanges';

const pendingChangesSchema = z.array(libraryChangeSchema.nullable().catch(null));

export interface StoredLibrary {
  /** What the server is known to hold. */
  confirmed: Library;
  /** Oldest first. */
  pendingChanges: LibraryChange[];
}

/** Drops a corrupt document or change and keeps the others. */
export async function readStoredLibrary(userId: string | null): Promise<StoredLibrary> {
  const storage = getUserStorage(userId);
  const [items, pendingText] = await Promise.all([
    storage.getItems(DOCUMENT_KEY_PREFIX),
    storage.getItem(PENDING_CHANGES_KEY),
  ]);
  const additions: LibraryChange[] = [];
  for (const [key, text] of items) {
    const addition = parseStoredJson(text, libraryChangeSchema);
    if (addition) additions.push(addition);
    else await storage.removeItem(key);
  }
  return {
    confirmed: applyChanges(EMPTY_LIBRARY, additions),
    pendingChanges: (parseStoredJson(pendingText, pendingChangesSchema) ?? []).filter((change) => change !== null),
  };
}

/** Writes what differs between the two states. The queue goes last, so that a crash can only repeat a change. */
export async function writeStoredLibrary(userId: string | null, previous: StoredLibrary, next: StoredLibrary) {
  const storage = getUserStorage(userId);
  const writes: Promise<void>[] = [];
  for (const collection of ['savedStories', 'follows'] as const) {
    const [previousDocuments, nextDocuments] = [previous.confirmed[collection], next.confirmed[collection]];
    for (const id of Object.keys({ ...previousDocuments, ...nextDocuments })) {
      const document = nextDocuments[id];
      if (document === previousDocuments[id]) continue;
      const key = `${DOCUMENT_KEY_PREFIX}${collection}/${id}`;
      writes.push(
        document ? storage.setItem(key, JSON.stringify({ collection, id, document })) : storage.removeItem(key),
      );
    }
  }
  if (next.pendingChanges !== previous.pendingChanges) {
    writes.push(storage.setItem(PENDING_CHANGES_KEY, JSON.stringify(next.pendingChanges)));
  }
  await Promise.all(writes);
}
