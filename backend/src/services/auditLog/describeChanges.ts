import { isDeepStrictEqual } from 'node:util';

const MAX_VALUE_LENGTH = 200;

function formatValue(value: unknown): string | null {
  if (value === null || value === undefined) return 'none';
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  const parts = [value].flat();
  const text = parts.join(', ');
  return parts.every((part) => typeof part === 'string') && text.length <= MAX_VALUE_LENGTH ? text : null;
}

/** One line for each labelled field that `after` sets to a new value; `before` is undefined for a new document. */
export function describeChanges<Fields extends object>(
  before: NoInfer<Fields> | undefined,
  after: Fields,
  labels: NoInfer<Partial<Record<keyof Fields, string>>>,
): string[] {
  return (Object.keys(labels) as (keyof Fields)[])
    .filter((field) => after[field] !== undefined && !isDeepStrictEqual(before?.[field], after[field]))
    .map((field) => {
      const values = (before ? [before[field], after[field]] : [after[field]]).map(formatValue);
      return `${labels[field]}: ${values.includes(null) ? 'edited' : values.join(' → ')}`;
    });
}
