import type { Firestore } from 'firebase-admin/firestore';
import { computeRankScore, selectIndependentReports } from '../../pipeline/clustering/describeStory';
import { isListed, type StoryRecord } from '../../pipeline/clustering/storyRecord';
import { readDocuments } from './readDocuments';
import { getStoryRecords } from './storyRecords';

function selectLowerRanked(left: StoryRecord, right: StoryRecord): StoryRecord {
  const computeScore = (record: StoryRecord) => computeRankScore(selectIndependentReports(record));
  return (computeScore(left) - computeScore(right) || left.id.localeCompare(right.id)) < 0 ? left : right;
}

/**
 * Of two listed stories on one event, marks the one that ranks lower. `duplicateIdsByStoryId` has an entry for each
 * story that grew. Returns `changedRecords` and the other records that become duplicates.
 */
export async function markDuplicateStories(
  firestore: Firestore,
  changedRecords: StoryRecord[],
  duplicateIdsByStoryId: Map<string, string[]>,
): Promise<StoryRecord[]> {
  const pairs = changedRecords
    .filter(isListed)
    .flatMap((record) => (duplicateIdsByStoryId.get(record.id) ?? []).map((otherId) => ({ record, otherId })));
  const otherIds = new Set(pairs.map(({ otherId }) => otherId));
  for (const { id } of changedRecords) otherIds.delete(id);
  const otherRecords = await readDocuments(getStoryRecords(firestore), [...otherIds]);
  const listedRecords = [...changedRecords, ...otherRecords].filter(isListed);

  const lowerRankedIds = new Set<string>();
  for (const { record, otherId } of pairs) {
    const other = listedRecords.find(({ id }) => id === otherId);
    if (other) lowerRankedIds.add(selectLowerRanked(record, other).id);
  }

  const newDuplicates = otherRecords.filter(({ id, isDuplicate }) => lowerRankedIds.has(id) && !isDuplicate);
  return [...changedRecords, ...newDuplicates].map((record) => ({
    ...record,
    // Only a story that grew was compared with all the others, so only it can lose the mark.
    isDuplicate: lowerRankedIds.has(record.id) || (record.isDuplicate && !duplicateIdsByStoryId.has(record.id)),
  }));
}
