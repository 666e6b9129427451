import { DAY_MS } from '@elsesaid/domain';
import { expect, it } from 'vitest';
import { createTestServices, TEST_START_TIME } from '../../../test/createTestServices';
import { storeStory } from '../../../test/fixtures';
import { listDocuments } from '../../../test/storeClusteredStory';
import { countTopicStories } from './countTopicStories';
import { saveTopic } from './saveTopic';
import { seedTopics } from './seedTopics';
import { TOPIC_CATALOGUE } from './topicCatalogue';

const editedTopic = { id: 'elections', name: 'Polls', category: 'politics', aliases: ['hustings'] };

it("seeds the missing topics and keeps an editor's changes", async () => {
  const services = createTestServices();
  await saveTopic(services, editedTopic);
  await seedTopics(services);
  const topics = await listDocuments(services, 'topics');
  expect(topics).toHaveLength(TOPIC_CATALOGUE.length);
  expect(topics).toContainEqual(expect.objectContaining(editedTopic));
});

it("counts a topic's listed stories of the last 24 hours", async () => {
  const services = createTestServices();
  await saveTopic(services, editedTopic);
  const topicIds = [editedTopic.id];
  await storeStory(services, { id: 'recent', topicIds });
  await storeStory(services, { id: 'old', topicIds, updatedAt: TEST_START_TIME - DAY_MS - 1 });
  await storeStory(services, { id: 'unlisted', topicIds, isListed: false });
  await storeStory(services, { id: 'other' });
  await countTopicStories(services);
  expect(await listDocuments(services, 'topics')).toMatchObject([{ recentStoryCount: 1 }]);
});

it('keeps the story count when a topic is saved', async () => {
  const services = createTestServices();
  await services.firestore.doc('topics/elections').set({ recentStoryCount: 7, countedAt: 1 });
  await saveTopic(services, editedTopic);
  expect(await listDocuments(services, 'topics')).toEqual([{ ...editedTopic, recentStoryCount: 7, countedAt: 1 }]);
});
