// These tests call the functions as deployed: bundled, in the Functions emulator, over HTTP.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { createFunctions } from '../../backend/src/createFunctions';
import { getWorkDirectory } from '../../dev/stack/paths';
import { triggerSchedule } from '../../dev/stack/runSchedules';
import {
  address,
  createIdToken,
  createLogin,
  createUniqueId,
  findStory,
  listDocuments,
  readSignInCode,
} from '../support/testStack';

const OVERSIZED_TEXT = 'x'.repeat(200_000);

const functions = createFunctions(() => ({}));
const callableNames = Object.keys(functions).filter((name) => functions[name].__endpoint.callableTrigger);
const readerToken = await createIdToken(await createLogin('reader'));

function sendRequest(path, { body, idToken = readerToken } = {}) {
  const headers = {
    Authorization: `Bearer ${idToken}`,
    'Content-Type': 'application/json',
    'X-Forwarded-For': createUniqueId('client'),
  };
  return fetch(`${address.functionsUrl}/${path}`, { method: body === undefined ? 'GET' : 'POST', headers, body });
}

const callFunction = (name, data) => sendRequest(name, { body: JSON.stringify({ data }) });

describe.each(callableNames)('%s', (name) => {
  it.each([
    { kind: 'no input', data: null },
    { kind: 'a list', data: [1] },
    {
      kind: 'oversized fields',
      data: Object.fromEntries(
        ['email', 'note', 'body', 'token', 'receipts', 'confirmation'].map((field) => [field, OVERSIZED_TEXT]),
      ),
    },
  ])('answers 400 to $kind', async ({ data }) => {
    expect((await callFunction(name, data)).status).toBe(400);
  });
});

it.each([
  { name: 'a malformed story id', path: 'api/stories/a%2Fb/analysis', expected: 400 },
  { name: 'a search without a query', path: 'api/stories/search', expected: 400 },
  { name: 'an oversized search', path: `api/stories/search?q=${'x'.repeat(5000)}`, expected: 400 },
  { name: 'an oversized form', path: 'site/delete-account', body: JSON.stringify([OVERSIZED_TEXT]), expected: 413 },
  { name: 'a malformed store notification', path: 'appStoreNotifications', body: '{}', expected: 400 },
])('answers $expected to $name', async ({ path, body, expected }) => {
  expect((await sendRequest(path, { body })).status).toBe(expected);
});

it('answers a free user’s request for an analysis with HTTP 402', async () => {
  const story = await findStory(({ status }) => status === 'analysed');
  expect((await sendRequest(`api/stories/${story.id}/analysis`)).status).toBe(402);
});

it('refuses an invalid ID token', async () => {
  expect((await sendRequest('api/stories/story1/analysis', { idToken: 'invalid' })).status).toBe(401);
});

it('polls the feeds through the schedule and its task queue', async () => {
  const startedAt = Date.now();
  await triggerSchedule(address, 'scheduleFeedPolls');
  const listPolledFeeds = async () =>
    (await listDocuments('feeds')).filter(({ health }) => health.lastSuccessAt >= startedAt);
  await vi.waitFor(async () => expect(await listPolledFeeds()).not.toEqual([]), { timeout: 50_000, interval: 500 });
});

it('logs neither the address, the code nor a token of a sign-in', async () => {
  const email = `${createUniqueId('logged')}@example.test`;
  await callFunction('requestCode', { email });
  const code = await readSignInCode(email);
  const { result } = await (await callFunction('verifyCode', { email, code })).json();
  const log = readFileSync(join(getWorkDirectory(address.portBase), 'emulators.log'), 'utf8');
  // The emulator prints durations with six decimals, so the code is matched as a whole number.
  expect(log).not.toMatch(new RegExp(`${email}|(?<![\\d.])${code}|${result.customToken}|${readerToken}`));
});
