import { DAY_MS } from '@elsesaid/domain';
import { listDocuments, writeDocuments } from '../../support/testStack';
import { waitForText } from '../pageActions';

const pressControl = (page, name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click();
const failRequests = (page, pattern) =>
  page.route(pattern, (route) =>
    route.fulfill({ status: 500, json: {}, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );

async function storeSaves({ login: { userId } }) {
  const stories = (await listDocuments('stories')).filter((story) => story.isListed).slice(0, 4);
  const saves = stories.map(({ id: storyId, headline, sourceCount }, index) => [
    `users/${userId}/savedStories/${storyId}`,
    { userId, storyId, headline, sourceCount, savedAt: Date.now() - index * DAY_MS, snapshotAt: Date.now() },
  ]);
  await writeDocuments({
    ...Object.fromEntries(saves),
    [`users/${userId}/counters/savedStories`]: { count: saves.length, lastChangedId: stories[0].id },
  });
}

async function storeAllFollows({ login: { userId } }) {
  const topics = (await listDocuments('topics')).slice(0, 50);
  const follows = topics.map(({ id }) => [`users/${userId}/follows/${id}`, { userId, topicId: id, createdAt: 1 }]);
  await writeDocuments({
    ...Object.fromEntries(follows),
    [`users/${userId}/counters/follows`]: { count: follows.length, lastChangedId: topics[0].id },
  });
}

async function captureSaved({ page, capture, setOffline }) {
  await pressControl(page, 'Saved', 'tab');
  await page
    .getByRole('button', { name: /, Saved / })
    .first()
    .click();
  await pressControl(page, 'Back');
  await capture('saved');

  await setOffline(true);
  const card = await page
    .getByRole('button', { name: /, Saved / })
    .nth(1)
    .boundingBox();
  const [startX, y] = [card.x + card.width - 60, card.y + card.height - 20];
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX - 100, y, { steps: 10 });
  await capture('saved-offline-swipe');
  await page.mouse.move(startX - 200, y, { steps: 10 });
  await page.mouse.up();
  await waitForText(page, 'Removed from Saved');
  await capture('saved-undo');

  await pressControl(page, 'Account');
  await pressControl(page, 'Sign out');
  await waitForText(page, 'Sign out and discard?');
  await capture('account-sign-out');
}

async function captureTopics({ page, capture }) {
  await pressControl(page, 'Topics');
  await page.getByRole('switch', { checked: false }).first().click();
  await waitForText(page, 'Limit reached');
  await capture('topics-limit');
  await page.getByRole('searchbox').fill('health');
  await capture('topics-search');
  await page.getByRole('searchbox').fill('zeppelin');
  await capture('topics-no-match');
}

async function captureSearch({ page, capture, setOffline }) {
  await pressControl(page, 'Search');
  await waitForText(page, 'In the news today');
  await capture('search');
  await page.getByRole('searchbox').fill('north');
  await waitForText(page, /^\d+ stor(y|ies)$/);
  await capture('search-results');
  await page.getByRole('searchbox').fill('zeppelin');
  await waitForText(page, 'No stories found');
  await capture('search-empty');
  await failRequests(page, /stories\/search/);
  await page.getByRole('searchbox').fill('port');
  await waitForText(page, 'Couldn’t search');
  await capture('search-error');
  await setOffline(true);
  await waitForText(page, /^\d+ stor(y|ies)$/);
  await capture('search-offline');
}

async function captureAccount({ page, capture }) {
  await pressControl(page, 'Account');
  await pressControl(page, 'Alerts', 'switch');
  await capture('account');
  await pressControl(page, 'Appearance, System');
  await capture('account-appearance');
  await pressControl(page, 'System', 'radio');
  await pressControl(page, 'Outlets we read');
  await waitForText(page, 'own feeds');
  await capture('outlets');
  await pressControl(page, 'Back');
  await pressControl(page, 'Delete account');
  await capture('delete-account');
  await failRequests(page, /deleteAccount$/);
  await page.getByRole('textbox').fill('DELETE');
  await pressControl(page, 'Delete my account');
  await waitForText(page, 'Couldn’t delete');
  await capture('delete-account-error');
}

async function captureNewReader({ page, capture }) {
  await page.evaluate(() => (globalThis.elsesaidServices.push.state.permission = 'denied'));
  await pressControl(page, 'Topics');
  await page.getByRole('switch').first().waitFor();
  await capture('topics');
  await pressControl(page, 'Following 0 of 50', 'tab');
  await capture('topics-empty');
  await pressControl(page, 'Back');
  await pressControl(page, 'Saved', 'tab');
  await waitForText(page, 'Save a story');
  await capture('saved-empty');
  await pressControl(page, 'Account');
  await waitForText(page, 'Enable in Settings');
  await capture('account-free-denied');
}

export const scenes = [
  { name: 'saved', role: 'reader', prepare: storeSaves, run: captureSaved },
  { name: 'topics', role: 'reader', prepare: storeAllFollows, run: captureTopics },
  { name: 'search', role: 'reader', run: captureSearch },
  { name: 'account', role: 'subscriber', run: captureAccount },
  { name: 'new-reader', role: 'reader', run: captureNewReader },
];
