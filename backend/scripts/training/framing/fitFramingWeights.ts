import {
  computeProbabilities,
  LOADED_FRAMINGS,
  sumValues,
  type FramingWeights,
} from '../../../src/pipeline/analysis/framing/computeProbabilities';
import { findCandidates, type Candidate } from '../../../src/pipeline/analysis/framing/findCandidates';
import type { Example } from './readExamples';

const ITERATION_COUNT = 100;
const LEARNING_RATE = 0.5;
const DECIMAL_DIGIT_COUNT = 2;

/** The variance of the Gaussian prior by feature template. A larger value lets a weight move further from zero. */
const PRIOR_VARIANCES: Record<string, number> = { list: 4, source: 4, phrase: 1 };
const DEFAULT_PRIOR_VARIANCE = 0.15;

interface Sample {
  candidates: Candidate[];
  /** 1 for each outcome that agrees with the example, otherwise 0; indexed like the probabilities. */
  targets: number[][];
}

/** Returns no sample when the example has no candidate, since no weight then affects it. */
function createSamples({ title, label, ranges, source }: Example): Sample[] {
  // Written and hard examples are no random sample of news. A feature per source absorbs their share of each label.
  const sourceFeatures = source === 'news' ? [] : [`source:${source}`];
  const candidates = findCandidates(title).map((candidate) => ({
    ...candidate,
    features: [...candidate.features, ...sourceFeatures],
  }));
  const markedCandidates = candidates.filter(({ start, end }) =>
    ranges.some((range) => range.start < end && start < range.end),
  );
  const targetCandidates = markedCandidates.length > 0 ? markedCandidates : candidates;
  const targets = candidates.map((candidate) =>
    LOADED_FRAMINGS.map((framing) => Number(framing === label && targetCandidates.includes(candidate))),
  );
  return candidates.length > 0 ? [{ candidates, targets }] : [];
}

function createZeroWeights(features: string[]): FramingWeights {
  return Object.fromEntries(features.map((feature) => [feature, LOADED_FRAMINGS.map(() => 0)]));
}

/** Adds the gradient of the negative log-likelihood of the sample's target outcomes to `gradients`. */
function addSampleGradients({ candidates, targets }: Sample, weights: FramingWeights, gradients: FramingWeights): void {
  const probabilities = computeProbabilities(candidates, weights);
  const flatTargets = targets.flat();
  const targetProbability = sumValues(probabilities.flat().filter((_, index) => flatTargets[index]));
  for (const [candidateIndex, { features }] of candidates.entries()) {
    for (const [framingIndex, probability] of probabilities[candidateIndex]!.entries()) {
      const posterior = targets[candidateIndex]![framingIndex] ? probability / targetProbability : 0;
      for (const feature of features) gradients[feature]![framingIndex]! += probability - posterior;
    }
  }
}

/** The prior has a component that all labels share, since a sign of commentary raises each of them. */
function computePriorGradients(feature: string, featureWeights: number[]): number[] {
  const variance = PRIOR_VARIANCES[feature.split(':')[0]!] ?? DEFAULT_PRIOR_VARIANCE;
  const sharedWeight = sumValues(featureWeights) / (featureWeights.length + 1);
  return featureWeights.map((weight) => (weight - sharedWeight) / variance);
}

/** Fits the weights by full-batch AdaGrad. The result is deterministic. */
export function fitFramingWeights(examples: Example[]): FramingWeights {
  const samples = examples.flatMap(createSamples);
  const allCandidates = samples.flatMap(({ candidates }) => candidates);
  const features = [...new Set(allCandidates.flatMap((candidate) => candidate.features))].sort();
  const weights = createZeroWeights(features);
  const squaredGradientSums = createZeroWeights(features);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const gradients = Object.fromEntries(
      features.map((feature) => [feature, computePriorGradients(feature, weights[feature]!)]),
    );
    for (const sample of samples) addSampleGradients(sample, weights, gradients);
    for (const feature of features) {
      for (const [framingIndex, gradient] of gradients[feature]!.entries()) {
        const squaredSum = (squaredGradientSums[feature]![framingIndex]! += gradient ** 2);
        weights[feature]![framingIndex]! -= (LEARNING_RATE * gradient) / Math.sqrt(squaredSum + Number.EPSILON);
      }
    }
  }
  const roundWeight = (weight: number) => Number(weight.toFixed(DECIMAL_DIGIT_COUNT));
  const storedFeatures = features.filter((feature) => !feature.startsWith('source:'));
  return Object.fromEntries(storedFeatures.map((feature) => [feature, weights[feature]!.map(roundWeight)]));
}
