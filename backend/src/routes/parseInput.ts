import { z } from 'zod';
import { RefusalError } from '../errors';

/** Throws an `invalid-argument` refusal whose details list each issue's path and message. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.map(({ path, message }) => ({ path: path.join('.'), message }));
  throw new RefusalError('invalid-argument', z.prettifyError(result.error), { issues });
}
