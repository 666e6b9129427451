import { useFormState } from 'react-hook-form';
import { Notice } from './Notice';

/** The failure of the enclosing form's last submission, unless it concerns one field. */
export function FormError() {
  const message = useFormState().errors.root?.message;
  return message ? <Notice tone="danger">{message}</Notice> : null;
}
