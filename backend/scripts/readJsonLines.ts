import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** Returns one value per non-blank line, or throws an error that names the first invalid line. */
export function readJsonLines<Schema extends z.ZodType>(path: string, rowSchema: Schema): z.output<Schema>[] {
  const lines = new TextDecoder().decode(readFileSync(path)).split('\n');
  return lines.flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      return [rowSchema.parse(JSON.parse(line))];
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
      throw new Error(`${path}:${index + 1}: ${reason}`, { cause: error });
    }
  });
}
