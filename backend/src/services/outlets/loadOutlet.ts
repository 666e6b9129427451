import type { Outlet } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { RefusalError } from '../../errors';
import { getOutlets } from '../collections';

export async function loadOutlet(firestore: Firestore, outletId: string): Promise<Outlet> {
  const outlet = (await getOutlets(firestore).doc(outletId).get()).data();
  if (!outlet) throw new RefusalError('not-found', 'This outlet does not exist', { outletId });
  return outlet;
}
