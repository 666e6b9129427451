import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { ApiError } from './ApiError';
import { describeError } from './describeError';

/** Shows a refusal beside the field that it names, and any other failure as the form's `root` error. */
export function showFormError<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: unknown,
): void {
  const field = error instanceof ApiError ? (error.details.field ?? error.details.issues?.[0]?.path) : undefined;
  const name = field !== undefined && field in form.getValues() ? (field as Path<Values>) : 'root';
  form.setError(name, { message: describeError(error) }, { shouldFocus: true });
}
