// Prints the precision, recall and CPU time of headline framing on JSON Lines rows of `{title, label}`:
//   npx tsx backend/scripts/training/measureFraming.ts LABELLED_FILE
import { framingSchema } from '@elsesaid/domain';
import { z } from 'zod';
import { labelFraming } from '../../src/pipeline/analysis/framing/labelFraming';
import { readJsonLines } from '../readJsonLines';

const inputPath = process.argv[2];
if (inputPath === undefined) throw new Error('Usage: measureFraming.ts LABELLED_FILE');
const rows = readJsonLines(inputPath, z.object({ title: z.string(), label: framingSchema }));

const initialCpuUsage = process.cpuUsage();
const results = rows.map(({ title, label }) => ({ expected: label, actual: labelFraming(title).framing }));
const cpuMicroseconds = process.cpuUsage(initialCpuUsage).user;

const predictions = results.filter(({ actual }) => actual !== 'neutral');
const correctCount = predictions.filter(({ actual, expected }) => actual === expected).length;
const expectedCount = results.filter(({ expected }) => expected !== 'neutral').length;
const formatRatio = (count: number, total: number) => `${(count / total).toFixed(2)} (${count} of ${total})`;

console.log(`precision ${formatRatio(correctCount, predictions.length)}`);
console.log(`recall ${formatRatio(correctCount, expectedCount)}`);
console.log(`${Math.round(cpuMicroseconds / rows.length)} µs of CPU per headline`);
