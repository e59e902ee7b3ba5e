import { useId } from 'react';

import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = FieldProps & Omit<InputProps, 'invalid' | 'round'>;

export function TextField({ label, hint, error, style, ...input }: TextFieldProps) {
  const noteId = useId();
  const note = error || hint;
  return (
    <Field label={label} hint={hint} error={error} noteId={noteId} style={style}>
      <Input
        label={label}
        invalid={!!error}
        accessibilityHint={note}
        aria-describedby={note ? noteId : undefined}
        {...input}
      />
    </Field>
  );
}
