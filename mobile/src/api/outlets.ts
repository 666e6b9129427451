import { type Outlet, outletSchema } from '@elsesaid/domain';
import { collection } from 'firebase/firestore/lite';
import { getDatabase, readDocuments } from './client';

export async function fetchActiveOutlets(): Promise<Outlet[]> {
  const outlets = await readDocuments(collection(getDatabase(), 'outlets'), outletSchema);
  return outlets.filter((outlet) => !outlet.isPaused).sort((first, second) => first.name.localeCompare(second.name));
}
