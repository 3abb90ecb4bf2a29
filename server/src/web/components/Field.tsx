import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';

import type { FieldState } from '../forms.ts';

interface FieldProps extends FieldState {
  name: string;
  label: string;
  hint?: string;
  isMultiline?: boolean;
  /** Further attributes of the control. */
  control?: JSX.IntrinsicElements['input'];
  /** Shown above the control. */
  children?: Child;
}

export function Field(props: FieldProps): JSX.Element {
  const { name, label, hint, value, error, isMultiline, control, children } = props;
  const description = error ?? hint;
  const attributes = {
    id: name,
    name,
    'aria-describedby': description && `${name}-description`,
    ...(error !== undefined && { 'aria-invalid': 'true', autofocus: true }),
  };
  return (
    <div class="field">
      <label for={name}>{label}</label>
      {children}
      {isMultiline ? (
        <textarea {...attributes} rows={4}>
          {value}
        </textarea>
      ) : (
        <input {...control} {...attributes} value={value} />
      )}
      {description && (
        <p id={`${name}-description`} class={error ? 'field-error' : 'caption'}>
          {description}
        </p>
      )}
    </div>
  );
}

/** A failure that belongs to no single field. */
export function FormError({ message }: { message: string | undefined }): JSX.Element {
  return (
    <>
      {message && (
        <p class="banner banner-danger" role="alert">
          {message}
        </p>
      )}
    </>
  );
}
