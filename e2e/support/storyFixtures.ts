import { createUniqueId, findStory, readDocument, writeDocuments } from './testStack';

/** Stores a copy of a sample story with `changes`. It is unlisted, so that no other test's Feed shows it. */
export async function storeStoryCopy(changes = {}) {
  const original = await findStory((story) => story.status === 'analysed');
  const story = { ...original, id: createUniqueId('story'), isListed: false, ...changes };
  await writeDocuments({
    [`stories/${story.id}`]: story,
    [`storyOutlets/${story.id}`]: await readDocument(`storyOutlets/${original.id}`),
  });
  return story;
}
