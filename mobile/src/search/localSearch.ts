import { CATEGORIES, type Category, splitSearchWords, type Story, type Topic } from '@elsesaid/domain';

export interface TopicGroup {
  category: Category;
  topics: Topic[];
}

/** True when each of `queryWords` starts a word of `texts`, ignoring case and accents. */
function matchesWords(queryWords: string[], texts: string[]): boolean {
  const words = splitSearchWords(texts.join(' '));
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}

/** Searches names, aliases and categories, and returns the categories that have a match, busiest topic first. */
export function groupMatchingTopics(topics: Topic[], query: string): TopicGroup[] {
  const queryWords = splitSearchWords(query);
  const matches = topics
    .filter(({ name, aliases, category }) =>
      [name, category, ...aliases].some((text) => matchesWords(queryWords, [text])),
    )
    .sort((first, second) => second.recentStoryCount - first.recentStoryCount || first.name.localeCompare(second.name));
  return CATEGORIES.map((category) => ({
    category,
    topics: matches.filter((topic) => topic.category === category),
  })).filter((group) => group.topics.length > 0);
}

/** Searches headlines, topics and the outlets that a card shows; newest first. */
export function filterStories(stories: Story[], topics: Topic[], queryWords: string[]): Story[] {
  const topicNames = new Map(topics.map(({ id, name }) => [id, name]));
  const listTexts = ({ headline, topicIds, cardOutlets }: Story) => [
    headline,
    ...topicIds.flatMap((topicId) => topicNames.get(topicId) ?? []),
    ...cardOutlets.map(({ name }) => name),
  ];
  return stories
    .filter((story) => matchesWords(queryWords, listTexts(story)))
    .sort((first, second) => second.updatedAt - first.updatedAt);
}
