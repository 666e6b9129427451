import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { framingSchema, type Framing, type TextRange } from '@elsesaid/domain';
import { z } from 'zod';
import { readJsonLines } from '../../readJsonLines';

const DATA_DIRECTORY = fileURLToPath(new URL('data', import.meta.url));

const titleRowSchema = z.object({ id: z.string(), title: z.string() });
const phraseRowSchema = z.object({ title: z.string(), label: framingSchema, phrase: z.string().default('') });
const labelRowSchema = z.object({
  id: z.string(),
  label: framingSchema,
  start: z.number().default(0),
  end: z.number().default(0),
});

export interface Example {
  title: string;
  label: Framing;
  /** The parts of `title` that earn `label`; ignored for `neutral`. */
  ranges: TextRange[];
  source: 'news' | 'hardCase' | 'written';
}

/** Parses a headline whose loaded phrases are in square brackets. */
function parseMarkedHeadline(line: string, label: Framing): Example {
  const ranges = Array.from(line.matchAll(/\[(.+?)\]/g), (match, precedingPairCount) => {
    const start = match.index - 2 * precedingPairCount;
    return { start, end: start + match[1]!.length };
  });
  return { title: line.replace(/[[\]]/g, ''), label, ranges, source: 'written' };
}

/** Reads the invented headlines in `data/<label>.txt`. */
export function readWrittenExamples(): Example[] {
  return framingSchema.options.flatMap((label) => {
    const lines = readFileSync(join(DATA_DIRECTORY, `${label}.txt`), 'utf8')
      .trim()
      .split(/\r?\n/);
    return lines.map((line) => parseMarkedHeadline(line, label));
  });
}

/** Reads published headlines that come with a label and its phrase. */
export function readPhraseExamples(path: string): Example[] {
  return readJsonLines(path, phraseRowSchema).map(({ title, label, phrase }) => {
    const start = title.indexOf(phrase);
    return { title, label, ranges: [{ start, end: start + phrase.length }], source: 'news' };
  });
}

/** Joins the labels in `data/<source>Labels.jsonl`, which hold no text, to the headlines in `titlePaths` by id. */
export function readJoinedExamples(titlePaths: string[]): Example[] {
  const titleRows = titlePaths.flatMap((path) => readJsonLines(path, titleRowSchema));
  const titlesById = new Map(titleRows.map(({ id, title }) => [id, title]));
  return (['news', 'hardCase'] as const).flatMap((source) => {
    const labelRows = readJsonLines(join(DATA_DIRECTORY, `${source}Labels.jsonl`), labelRowSchema);
    return labelRows.map(({ id, label, start, end }) => {
      const title = titlesById.get(id);
      if (title === undefined) throw new Error(`No headline in ${titlePaths.join(', ')} has the id ${id}`);
      return { title, label, ranges: [{ start, end }], source };
    });
  });
}
