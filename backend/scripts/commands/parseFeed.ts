import { readFileSync } from 'node:fs';
import { resolveHttpUrl } from '../../src/pipeline/feeds/articleUrl';
import { decodeText } from '../../src/pipeline/feeds/decodeText';
import { parseFeed } from '../../src/pipeline/feeds/parseFeed';
import type { PipelineCommand } from '../pipelineCommand';

export const runCommand: PipelineCommand = (inputPath, { url }) => {
  const feedUrl = resolveHttpUrl(url);
  if (!feedUrl) throw new Error("parse-feed requires --url with the feed's http(s) address");
  return parseFeed(decodeText(readFileSync(inputPath)), feedUrl).map((item) => ({
    ...item,
    publishedAt: item.publishedAt === null ? null : new Date(item.publishedAt).toISOString(),
  }));
};
