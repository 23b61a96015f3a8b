import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { useLocalizer } from '@/i18n/context';
import type { Localizer } from '@/i18n/localizer';

/** An object schema from the typed text of a form (`Input`) to its parsed values (`Output`). */
export type FormSchema<Input, Output> = z.ZodType<Output, Input> & {
  shape: Record<string, z.ZodType>;
};

export type Form<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  schema: FormSchema<Input, Output>;
};

export function useValidatedForm<Input extends FieldValues, Output>(
  createSchema: (localizer: Localizer) => FormSchema<Input, Output>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): Form<Input, Output> {
  const localizer = useLocalizer();
  const schema = useMemo(() => createSchema(localizer), [createSchema, localizer]);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    mode: 'all',
    defaultValues,
  });

  // A pre-filled value can be out of range, and its field must say so before it is edited.
  useEffect(() => {
    void form.trigger();
  }, [form]);

  return useMemo(() => ({ ...form, schema }), [form, schema]);
}

/** Sets a field as if the user had typed `value`. */
export function setFieldValue<Input extends FieldValues, Output, Name extends FieldPath<Input>>(
  form: Form<Input, Output>,
  name: Name,
  value: FieldPathValue<Input, Name>,
): void {
  form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
}

type ParsedValues<Output> = {
  /** Each top-level field's value, or `undefined` while that field is invalid. */
  values: Partial<Output>;
  isValid: boolean;
};

/** Parses each field on its own, so that a result needs only its own inputs to be valid. */
export function useParsedValues<Input extends FieldValues, Output>({
  control,
  schema,
}: Form<Input, Output>): ParsedValues<Output> {
  const input: FieldValues = useWatch({ control });
  const entries = Object.entries(schema.shape).map(
    ([name, fieldSchema]) => [name, fieldSchema.safeParse(input[name]).data] as const,
  );

  return {
    values: Object.fromEntries(entries) as Partial<Output>,
    isValid: entries.every(([, value]) => value !== undefined),
  };
}
