import { parseArgs } from 'node:util';
import type { PipelineCommand } from './pipelineCommand';

// Each command loads on demand, so that none pays for another's language data.
const commandLoaders: Record<string, () => Promise<{ runCommand: PipelineCommand }>> = {
  'parse-feed': () => import('./commands/parseFeed'),
  'cluster-articles': () => import('./commands/clusterArticles'),
  'analyze-stories': () => import('./commands/analyzeStories'),
  'check-facts': () => import('./commands/checkFacts'),
  'label-framing': () => import('./commands/labelFraming'),
};

async function runPipeline(): Promise<void> {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { url: { type: 'string' } } });
  const [commandName = '', inputPath] = positionals;
  const loadCommand = commandLoaders[commandName];
  if (!loadCommand || !inputPath) {
    throw new Error(`Usage: npm run pipeline -- ${Object.keys(commandLoaders).join('|')} FILE [--url FEED_URL]`);
  }
  const { runCommand } = await loadCommand();
  const rows = await runCommand(inputPath, values);
  process.stdout.write(rows.map((row) => `${JSON.stringify(row)}\n`).join(''));
}

runPipeline().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
