/** An untouched field is not sent, so that it keeps a change that another editor made meanwhile. */
export function selectEditedFields<Values extends object>(
  values: Values,
  dirtyFields: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const entries = Object.entries(values).filter(([field]) => dirtyFields[field as keyof Values]);
  return Object.fromEntries(entries) as Partial<Values>;
}
