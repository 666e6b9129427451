import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { hasEditorRole } from '../src/services/editors/editorRole';
import { findOrCreateUser } from '../src/services/users/findOrCreateUser';
import { createTestServices } from '../test/createTestServices';
import { listDocuments } from '../test/storeClusteredStory';

/** The child process inherits the emulators' addresses. */
function runOperatorCommand(projectId, commandArguments) {
  const env = { ...process.env, GCLOUD_PROJECT: projectId };
  const nodeArguments = ['--import', 'tsx', 'backend/scripts/operate.ts', ...commandArguments];
  return promisify(execFile)(process.execPath, nodeArguments, { env });
}

it('grants the editor role to the normalised address', async () => {
  const services = createTestServices();
  const user = await findOrCreateUser(services, 'ada@example.test');
  await runOperatorCommand(services.firestore.projectId, ['grant-editor', 'Ada@Example.test']);
  expect(await hasEditorRole(services.auth, user.id)).toBe(true);
});

it('seeds outlets, feeds and topics', async () => {
  const services = createTestServices();
  await runOperatorCommand(services.firestore.projectId, ['seed']);
  for (const path of ['outlets', 'feeds', 'topics']) expect(await listDocuments(services, path)).not.toEqual([]);
});

it.each([
  { name: 'an unknown command', projectId: 'demo-unused', command: 'grant', expected: 'Usage:' },
  { name: 'a missing project', projectId: '', command: 'seed', expected: 'GCLOUD_PROJECT is required' },
])('exits with 1 for $name', async ({ projectId, command, expected }) => {
  await expect(runOperatorCommand(projectId, [command])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expected),
  });
});
