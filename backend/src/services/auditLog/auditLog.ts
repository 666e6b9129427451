import type { AuditEntry, AuditPage } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { getCollection } from '../getCollection';

export const AUDIT_PAGE_SIZE = 50;

export type AuditedChange = Pick<AuditEntry, 'editor' | 'action' | 'subject' | 'details'>;

const getAuditEntries = (firestore: Firestore) => getCollection<AuditEntry>(firestore, 'auditLog');

/** Stores the entry before `applyChange` runs, so that a crash leaves no change unlogged. A refusal removes it. */
export async function runAuditedChange<Result>(
  { firestore, getCurrentTime }: Pick<ServerServices, 'firestore' | 'getCurrentTime'>,
  change: AuditedChange,
  applyChange: () => Promise<Result>,
): Promise<Result> {
  const reference = getAuditEntries(firestore).doc();
  await reference.create({ ...change, id: reference.id, createdAt: getCurrentTime(), isConfirmed: false });
  try {
    const result = await applyChange();
    await reference.update({ isConfirmed: true });
    return result;
  } catch (error) {
    if (error instanceof RefusalError) await reference.delete();
    throw error;
  }
}

/** `cursor` is the `nextCursor` of the previous page. */
export async function listAuditEntries(
  { firestore }: Pick<ServerServices, 'firestore'>,
  cursor: string | null,
): Promise<AuditPage> {
  let query = getAuditEntries(firestore)
    .orderBy('createdAt', 'desc')
    .limit(AUDIT_PAGE_SIZE + 1);
  if (cursor !== null) {
    const cursorSnapshot = await getAuditEntries(firestore).doc(cursor).get();
    if (!cursorSnapshot.exists) throw new RefusalError('not-found', `Unknown audit entry: cursor=${cursor}`);
    query = query.startAt(cursorSnapshot);
  }
  const entries = (await query.get()).docs.map((snapshot) => snapshot.data());
  return { entries: entries.slice(0, AUDIT_PAGE_SIZE), nextCursor: entries[AUDIT_PAGE_SIZE]?.id ?? null };
}
