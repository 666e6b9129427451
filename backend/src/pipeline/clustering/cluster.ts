import type { Article } from '@elsesaid/domain';
import { extractSlug, extractStems } from './extractStems';

/** A stored cluster of another version is rebuilt; increase it whenever `Cluster` or its stems change. */
export const CLUSTER_VERSION = 3;

/** What one article adds to a stem's weight. They are integers to keep the stored index small. */
export const TITLE_STEM_WEIGHT = 10;
const SLUG_STEM_WEIGHT = 8;
const DESCRIPTION_STEM_WEIGHT = 5;
const MAX_ARTICLE_STEM_WEIGHT = 13;

const MAX_DESCRIPTION_STEM_COUNT = 30;
const MAX_STEM_COUNT = 160;

/** Keeps a story's record within one Firestore document, even when a feed repeats one title without end. */
export const MAX_STORY_ARTICLE_COUNT = 2000;

export type ClusterArticle = Pick<Article, 'id' | 'title' | 'description' | 'url' | 'publishedAt'>;

/** What matching needs to know about one story. Its size is bounded, however large the story grows. */
export interface Cluster {
  /** The story's id, which is the id of the article that started it. */
  id: string;
  articleCount: number;
  firstPublishedAt: number;
  meanPublishedAt: number;
  lastPublishedAt: number;
  /** A story that an editor changed is never merged into another automatically. */
  isEdited: boolean;
  /** Heaviest first. */
  stems: string[];
  /** Parallel to `stems`: the sum over the story's articles. */
  weights: number[];
}

function selectHeaviestStems(weightsByStem: Map<string, number>): Pick<Cluster, 'stems' | 'weights'> {
  const entries = [...weightsByStem].sort((a, b) => b[1] - a[1]).slice(0, MAX_STEM_COUNT);
  return { stems: entries.map((entry) => entry[0]), weights: entries.map((entry) => entry[1]) };
}

export function createCluster({ id, title, description, url, publishedAt }: ClusterArticle): Cluster {
  const weightsByStem = new Map<string, number>();
  const addStems = (stems: string[], weight: number) => {
    for (const stem of new Set(stems)) {
      weightsByStem.set(stem, Math.min(MAX_ARTICLE_STEM_WEIGHT, (weightsByStem.get(stem) ?? 0) + weight));
    }
  };
  addStems(extractStems(title), TITLE_STEM_WEIGHT);
  addStems(extractStems(extractSlug(url)), SLUG_STEM_WEIGHT);
  addStems(extractStems(description ?? '').slice(0, MAX_DESCRIPTION_STEM_COUNT), DESCRIPTION_STEM_WEIGHT);
  const { stems, weights } = selectHeaviestStems(weightsByStem);
  return {
    id,
    articleCount: 1,
    firstPublishedAt: publishedAt,
    meanPublishedAt: publishedAt,
    lastPublishedAt: publishedAt,
    isEdited: false,
    stems,
    weights,
  };
}

export function mergeClusters(target: Cluster, source: Cluster): Cluster {
  // The source's stems come first and so win ties, which lets a full cluster take in new words.
  const weightsByStem = new Map<string, number>();
  for (const { stems, weights } of [source, target]) {
    stems.forEach((stem, index) => weightsByStem.set(stem, (weightsByStem.get(stem) ?? 0) + weights[index]!));
  }
  const { stems, weights } = selectHeaviestStems(weightsByStem);
  const articleCount = target.articleCount + source.articleCount;
  const meanShiftMs = ((source.meanPublishedAt - target.meanPublishedAt) * source.articleCount) / articleCount;
  return {
    id: target.id,
    articleCount,
    firstPublishedAt: Math.min(target.firstPublishedAt, source.firstPublishedAt),
    meanPublishedAt: Math.round(target.meanPublishedAt + meanShiftMs),
    lastPublishedAt: Math.max(target.lastPublishedAt, source.lastPublishedAt),
    isEdited: target.isEdited || source.isEdited,
    stems,
    weights,
  };
}

/** Builds the cluster of a story whose articles are already decided; `articles` must not be empty. */
export function buildCluster(id: string, articles: ClusterArticle[], isEdited: boolean): Cluster {
  return { ...articles.map(createCluster).reduce(mergeClusters), id, isEdited };
}

type PublicationPeriod = Pick<Cluster, 'firstPublishedAt' | 'lastPublishedAt'>;

export function computeJointSpanMs(left: PublicationPeriod, right: PublicationPeriod): number {
  return (
    Math.max(left.lastPublishedAt, right.lastPublishedAt) - Math.min(left.firstPublishedAt, right.firstPublishedAt)
  );
}
