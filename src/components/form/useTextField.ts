import {
  useController,
  type ControllerRenderProps,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import type { Form } from './useValidatedForm';

export type TextFieldProps<Input extends FieldValues, Output> = {
  form: Form<Input, Output>;
  name: FieldPathByValue<Input, string>;
};

type TextField = Pick<ControllerRenderProps, 'onChange' | 'onBlur' | 'ref'> & {
  text: string;
  error: string | undefined;
};

/** Subscribes to one field. An empty field has no `error` until the user has edited or left it. */
export function useTextField<Input extends FieldValues, Output>({
  form,
  name,
}: TextFieldProps<Input, Output>): TextField {
  const { field, fieldState } = useController({ control: form.control, name });
  const { error, isDirty, isTouched } = fieldState;
  const isPristine = field.value === '' && !isDirty && !isTouched;
  return { ...field, text: field.value, error: isPristine ? undefined : error?.message };
}
