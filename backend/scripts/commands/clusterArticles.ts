import { clusterInMemory } from '../clustering/clusterInMemory';
import { readArticleRows } from '../clustering/readArticleRows';
import type { PipelineCommand } from '../pipelineCommand';

export const runCommand: PipelineCommand = (inputPath) => clusterInMemory(readArticleRows(inputPath));
