import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { StepperField } from './StepperField';
import { TextField, type TextFieldProps } from './TextField';

type BoundProps = 'ref' | 'value' | 'onChangeText' | 'error';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, BoundProps> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Turns the schema's message, usually a code, into the seller's words. */
  describeError?: (message: string) => string;
  /** Adds minus and plus buttons. */
  stepper?: { min: number; max: number };
}

/** A `TextField` or `StepperField` bound to a text value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  describeError,
  stepper,
  onBlur,
  ...rest
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const message = fieldState.error?.message;
  const bound = {
    ...rest,
    ref: field.ref,
    value: field.value,
    error: message && describeError ? describeError(message) : message,
    onChangeText: field.onChange,
    onBlur: (event) => {
      field.onBlur();
      onBlur?.(event);
    },
  } satisfies TextFieldProps;

  return stepper ? <StepperField {...bound} {...stepper} /> : <TextField {...bound} />;
}
