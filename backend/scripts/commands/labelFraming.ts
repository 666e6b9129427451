import { z } from 'zod';
import { labelFraming } from '../../src/pipeline/analysis/framing/labelFraming';
import type { PipelineCommand } from '../pipelineCommand';
import { readJsonLines } from '../readJsonLines';

const headlineSchema = z.object({ id: z.union([z.string(), z.number()]), title: z.string() });

export const runCommand: PipelineCommand = (inputPath) =>
  readJsonLines(inputPath, headlineSchema).map(({ id, title }) => ({ id, ...labelFraming(title) }));
