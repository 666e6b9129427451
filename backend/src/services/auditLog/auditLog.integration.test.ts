import { expect, it } from 'vitest';
import { createTestServices } from '../../../test/createTestServices';
import { RefusalError } from '../../errors';
import { AUDIT_PAGE_SIZE, listAuditEntries, runAuditedChange } from './auditLog';

const CHANGE = { editor: null, action: 'story.hide', subject: { id: 'story1', label: 'Docks close' }, details: [] };

it.each([
  { name: 'no entry for a refused change', error: new RefusalError('aborted', 'Stale'), expected: [] },
  { name: 'an unconfirmed entry for a failed change', error: new Error('Timeout'), expected: [{ isConfirmed: false }] },
])('keeps $name', async ({ error, expected }) => {
  const services = createTestServices();
  await expect(runAuditedChange(services, CHANGE, () => Promise.reject(error))).rejects.toBe(error);
  expect((await listAuditEntries(services, null)).entries).toMatchObject(expected);
});

it('lists each entry of one instant once across pages', async () => {
  const services = createTestServices();
  const entryCount = AUDIT_PAGE_SIZE + 2;
  await Promise.all(Array.from({ length: entryCount }, () => runAuditedChange(services, CHANGE, async () => {})));
  const firstPage = await listAuditEntries(services, null);
  const secondPage = await listAuditEntries(services, firstPage.nextCursor);
  const ids = [...firstPage.entries, ...secondPage.entries].map(({ id }) => id);
  expect([ids.length, new Set(ids).size, secondPage.nextCursor]).toEqual([entryCount, entryCount, null]);
});
