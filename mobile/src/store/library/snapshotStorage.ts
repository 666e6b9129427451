import {
  comparisonSchema,
  DAY_MS,
  MINUTE_MS,
  storyOutletSchema,
  storySchema,
  STORY_SPAN_MS,
  timestampSchema,
} from '@elsesaid/domain';
import { z } from 'zod';
import { createUserStore } from '../createUserStore';
import { parseStoredJson } from '../parseStoredJson';
import { getActiveUserId, getUserStorage } from '../userStorage';

const DEVELOPING_STORY_STALE_TIME_MS = 15 * MINUTE_MS;
const SETTLED_STORY_STALE_TIME_MS = 7 * DAY_MS;
// Android cannot read back a value over 2 MB, and a UTF-16 code unit takes at most three bytes.
const MAX_SNAPSHOT_LENGTH = 600_000;

/** What the Story and Compare screens need to show one saved story offline. */
const snapshotSchema = z.object({
  /** Null for a story that was withdrawn. */
  story: storySchema.nullable(),
  outlets: z.array(storyOutletSchema).nullable(),
  comparison: comparisonSchema.nullable(),
  fetchedAt: timestampSchema,
});
export type Snapshot = z.infer<typeof snapshotSchema>;

interface SnapshotEntry {
  length: number;
  staleAt: number;
  /** True when the comparison was requested, even if it proved too long to store. */
  includesComparison: boolean;
}

/** Describes each stored snapshot by story id, so that a sync need not read them. */
export const useSnapshotIndexStore = createUserStore<Record<string, SnapshotEntry>>(
  'library/v1/snapshotIndex',
  () => ({}),
);

const getSnapshotKey = (storyId: string) => `library/v1/snapshots/${storyId}`;

function getStaleTime({ story, fetchedAt }: Snapshot): number {
  const isDeveloping = story !== null && fetchedAt - story.updatedAt < STORY_SPAN_MS;
  return fetchedAt + (isDeveloping ? DEVELOPING_STORY_STALE_TIME_MS : SETTLED_STORY_STALE_TIME_MS);
}

export async function writeSnapshot(
  userId: string,
  storyId: string,
  snapshot: Snapshot,
  staleAt = getStaleTime(snapshot),
) {
  const fullText = JSON.stringify(snapshot);
  const text = fullText.length > MAX_SNAPSHOT_LENGTH ? JSON.stringify({ ...snapshot, comparison: null }) : fullText;
  await getUserStorage(userId).setItem(getSnapshotKey(storyId), text);
  if (getActiveUserId() !== userId) return;
  const entry = { length: text.length, staleAt, includesComparison: snapshot.comparison !== null };
  useSnapshotIndexStore.setState({ [storyId]: entry });
}

export async function removeSnapshot(userId: string, storyId: string): Promise<void> {
  await getUserStorage(userId).removeItem(getSnapshotKey(storyId));
  if (getActiveUserId() !== userId) return;
  useSnapshotIndexStore.setState(({ [storyId]: _removedEntry, ...index }) => index, true);
}

/** Removes a corrupt snapshot, so that the next sync fetches it again. */
export async function readSnapshot(userId: string, storyId: string): Promise<Snapshot | null> {
  if (!useSnapshotIndexStore.getState()[storyId]) return null;
  const snapshot = parseStoredJson(await getUserStorage(userId).getItem(getSnapshotKey(storyId)), snapshotSchema);
  if (!snapshot) await removeSnapshot(userId, storyId);
  return snapshot;
}
