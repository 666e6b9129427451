// Fits the weights of headline framing:
//   npx tsx backend/scripts/training/trainFraming.ts LABELLED_FILE UCI_FILE HUFFPOST_FILE
import { writeFileSync } from 'node:fs';
import { fitFramingWeights } from './framing/fitFramingWeights';
import { readJoinedExamples, readPhraseExamples, readWrittenExamples } from './framing/readExamples';

const WEIGHTS_URL = new URL('../../src/pipeline/analysis/framing/framing.weights.json', import.meta.url);

const [labelledPath, ...titlePaths] = process.argv.slice(2);
if (labelledPath === undefined || titlePaths.length === 0) {
  throw new Error('Usage: trainFraming.ts LABELLED_FILE UCI_FILE HUFFPOST_FILE');
}
const examples = [...readPhraseExamples(labelledPath), ...readJoinedExamples(titlePaths), ...readWrittenExamples()];
writeFileSync(WEIGHTS_URL, `${JSON.stringify(fitFramingWeights(examples))}\n`);
