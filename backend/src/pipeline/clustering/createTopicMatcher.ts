import type { Topic } from '@elsesaid/domain';
import type { OutletReport } from './outletReport';

const MAX_TOPIC_COUNT = 5;
/** The share of a story's reports that must name a topic, so that one passing mention assigns none. */
const MIN_REPORT_SHARE = 0.3;

export type TopicDefinition = Pick<Topic, 'id' | 'name' | 'aliases'>;
export type TopicMatcher = (reports: Pick<OutletReport, 'title' | 'description'>[]) => TopicDefinition[];

/** The words of `text` without diacritics, each between two spaces, so that a substring test matches whole words. */
function joinWords(text: string): string {
  const words =
    text
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return ` ${words.join(' ')} `;
}

// An abbreviation keeps its case, so that "ICE" does not match "ice".
const isAbbreviation = (phrase: string) => phrase === phrase.toUpperCase();

/** The returned function lists a story's topics, the most often named first. */
export function createTopicMatcher(topics: TopicDefinition[]): TopicMatcher {
  const patterns = topics.map((topic) => {
    const phrases = topic.aliases.map(joinWords).filter((phrase) => phrase.trim() !== '');
    return { topic, phrases: phrases.map((phrase) => (isAbbreviation(phrase) ? phrase : phrase.toLowerCase())) };
  });
  return (reports) => {
    const texts = reports.map(({ title, description }) => {
      const text = `${joinWords(title)}|${joinWords(description ?? '')}`;
      return `${text}|${text.toLowerCase()}`;
    });
    return patterns
      .map(({ topic, phrases }) => ({
        topic,
        reportCount: texts.filter((text) => phrases.some((phrase) => text.includes(phrase))).length,
      }))
      .filter(({ reportCount }) => reportCount >= reports.length * MIN_REPORT_SHARE)
      .sort((a, b) => b.reportCount - a.reportCount)
      .slice(0, MAX_TOPIC_COUNT)
      .map(({ topic }) => topic);
  };
}
