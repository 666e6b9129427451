import clsx from 'clsx';
import { ChevronDown } from 'lucide-react';
import { type ComponentProps, type ReactNode, useId } from 'react';
import { type FieldError, get, useFormContext, useFormState } from 'react-hook-form';

const CONTROL_CLASSES = clsx(
  'block w-full rounded-lg border border-outline bg-white px-3 text-heading placeholder:text-secondary',
  'focus-visible:outline-offset-0 disabled:border-line disabled:bg-subtle',
  'aria-[invalid=true]:border-danger aria-[invalid=true]:outline-danger',
);

interface FieldProps {
  /** The path of the value in the enclosing `FormProvider`. */
  name: string;
  label: string;
  hint?: string;
}

function useField({ name, hint }: Omit<FieldProps, 'label'>) {
  const id = useId();
  const { register } = useFormContext();
  // A text area that holds a list has an error for each entry.
  const errors = [get(useFormState({ name }).errors, name)].flat() as (FieldError | undefined)[];
  const errorMessage = errors.find((error) => error?.message)?.message;
  const noteId = errorMessage || hint ? `${id}-note` : undefined;
  return {
    frameProps: { id, noteId, hint, errorMessage },
    controlProps: { id, 'aria-invalid': Boolean(errorMessage), 'aria-describedby': noteId, ...register(name) },
  };
}

type FieldFrameProps = ReturnType<typeof useField>['frameProps'] & { label: string; children: ReactNode };

function FieldFrame({ id, noteId, label, hint, errorMessage, children }: FieldFrameProps) {
  return (
    <div className="min-w-0 flex-1 space-y-1.5">
      <label htmlFor={id} className="block font-medium text-heading">
        {label}
      </label>
      {children}
      {errorMessage && (
        <p id={noteId} role="alert" className="text-[13px] text-danger">
          {errorMessage}
        </p>
      )}
      {!errorMessage && hint && (
        <p id={noteId} className="text-[13px] text-secondary">
          {hint}
        </p>
      )}
    </div>
  );
}

export function TextField({ name, label, hint, ...props }: FieldProps & ComponentProps<'input'>) {
  const { frameProps, controlProps } = useField({ name, hint });
  return (
    <FieldFrame label={label} {...frameProps}>
      <input autoComplete="off" className={clsx(CONTROL_CLASSES, 'h-10')} {...controlProps} {...props} />
    </FieldFrame>
  );
}

export function TextAreaField({ name, label, hint, rows }: FieldProps & { rows: number }) {
  const { frameProps, controlProps } = useField({ name, hint });
  return (
    <FieldFrame label={label} {...frameProps}>
      <textarea rows={rows} className={clsx(CONTROL_CLASSES, 'py-2')} {...controlProps} />
    </FieldFrame>
  );
}

/** `options` maps each value to its label. */
export function SelectField({ name, label, hint, options }: FieldProps & { options: Record<string, string> }) {
  const { frameProps, controlProps } = useField({ name, hint });
  return (
    <FieldFrame label={label} {...frameProps}>
      <div className="relative">
        <select className={clsx(CONTROL_CLASSES, 'h-10 appearance-none pr-9')} {...controlProps}>
          {Object.entries(options).map(([value, optionLabel]) => (
            <option key={value} value={value}>
              {optionLabel}
            </option>
          ))}
        </select>
        <ChevronDown aria-hidden size={16} className="pointer-events-none absolute right-3 top-3 text-secondary" />
      </div>
    </FieldFrame>
  );
}

export function CheckboxField({ name, label, hint }: FieldProps) {
  const { frameProps, controlProps } = useField({ name, hint });
  return (
    <div className="flex items-start gap-3">
      <input type="checkbox" className="mt-0.5 size-4 accent-primary" {...controlProps} />
      <FieldFrame label={label} {...frameProps}>
        {null}
      </FieldFrame>
    </div>
  );
}
