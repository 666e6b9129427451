import { z } from 'zod';
import { checkClaim } from '../../src/pipeline/analysis/coverage/checkClaim';
import { matchWording } from '../../src/pipeline/analysis/coverage/matchWording';
import { parseArticle } from '../../src/pipeline/analysis/text/parseArticle';
import { parseClaim } from '../../src/pipeline/analysis/text/parseSentences';
import type { PipelineCommand } from '../pipelineCommand';
import { readJsonLines } from '../readJsonLines';
import { articleRowSchema, toSourceArticle } from './articleRow';

const articleTextSchema = articleRowSchema.pick({ title: true, body: true });
const factRowSchema = z.object({
  id: z.string(),
  fact: z.string().min(1),
  sourceArticle: articleTextSchema,
  targetArticle: articleTextSchema,
});

function parseArticleText(row: z.infer<typeof articleTextSchema>) {
  return parseArticle(toSourceArticle({ ...row, outlet: '', url: '' }, 0));
}

export const runCommand: PipelineCommand = (inputPath) =>
  readJsonLines(inputPath, factRowSchema).map(({ id, fact, sourceArticle, targetArticle }) => {
    const sentence = parseClaim(fact);
    const origin = matchWording(sentence, parseArticleText(sourceArticle))?.sentence;
    return {
      id,
      status: origin ? checkClaim({ sentence, origin }, parseArticleText(targetArticle)).status : 'unverified',
    };
  });
