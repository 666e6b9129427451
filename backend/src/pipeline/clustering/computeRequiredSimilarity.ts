import { DAY_MS } from '@elsesaid/domain';
import type { Cluster } from './cluster';
import { haveDifferentPlaces } from './haveDifferentPlaces';

const BASE_SIMILARITY = 0.16;
/** Joining two established stories is a larger error than misplacing one article. */
const SMALLER_SIZE_EXPONENT = 0.12;

const MIN_CROWDING = 1.3;
const MAX_CROWDING = 18;
const CLUSTERS_PER_CROWDING_UNIT = 300;
const CROWDING_EXPONENT = 0.5;
const CROWDING_RELIEF_EXPONENT = 0.4;

/** The stem weight of a typical article that has only a title. */
const TYPICAL_TITLE_WEIGHT = 95;
const TEXT_LENGTH_EXPONENT = 0.14;

const TIME_PENALTY_PER_CUBED_DAY = 1.5;

/** Two articles this similar report one event, however crowded the index is and whenever in the span they appear. */
const SUFFICIENT_SIMILARITY = 0.5;
/** Large clusters on a running subject resemble each other from day to day, so the sufficient similarity rises with size. */
const SUFFICIENT_LARGER_SIZE_EXPONENT = 0.1;
const SUFFICIENT_SMALLER_SIZE_EXPONENT = 0.3;

const DIFFERENT_PLACE_FACTOR = 1.8;

/** Chance resemblance grows with the number of clusters, and matters less for a story that many articles describe. */
function computeCrowdingFactor(clusterCount: number, largerSize: number): number {
  const crowding = Math.min(MAX_CROWDING, MIN_CROWDING + clusterCount / CLUSTERS_PER_CROWDING_UNIT);
  return crowding ** (CROWDING_EXPONENT / largerSize ** CROWDING_RELIEF_EXPONENT);
}

/** Descriptions add the background that a whole subject shares, and more of it the larger the story is. */
function computeTextLengthFactor(left: Cluster, right: Cluster, largerSize: number): number {
  const computeArticleWeight = ({ weights, articleCount }: Cluster) =>
    weights.reduce((sum, weight) => sum + weight, 0) / articleCount;
  const relativeLength = Math.min(computeArticleWeight(left), computeArticleWeight(right)) / TYPICAL_TITLE_WEIGHT;
  return relativeLength ** (TEXT_LENGTH_EXPONENT * Math.log(largerSize));
}

/** Near 1 for the first hours. A day later, a widely covered story has usually moved on to a new development. */
function computeTimeFactor(left: Cluster, right: Cluster, largerSize: number): number {
  const dayCount = Math.abs(left.meanPublishedAt - right.meanPublishedAt) / DAY_MS;
  return Math.exp(TIME_PENALTY_PER_CUBED_DAY * (1 + Math.log(largerSize)) * dayCount ** 3);
}

/** The cosine similarity above which two clusters are one story, among `clusterCount` clusters. */
export function computeRequiredSimilarity(left: Cluster, right: Cluster, clusterCount: number): number {
  const smallerSize = Math.min(left.articleCount, right.articleCount);
  const largerSize = Math.max(left.articleCount, right.articleCount);
  const similarity =
    BASE_SIMILARITY *
    smallerSize ** SMALLER_SIZE_EXPONENT *
    computeCrowdingFactor(clusterCount, largerSize) *
    computeTextLengthFactor(left, right, largerSize) *
    computeTimeFactor(left, right, largerSize);
  const sufficientSimilarity =
    SUFFICIENT_SIMILARITY *
    largerSize ** SUFFICIENT_LARGER_SIZE_EXPONENT *
    smallerSize ** SUFFICIENT_SMALLER_SIZE_EXPONENT;
  return Math.min(similarity, sufficientSimilarity) * (haveDifferentPlaces(left, right) ? DIFFERENT_PLACE_FACTOR : 1);
}
