import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../AppText';
import { useTextField, type TextFieldProps } from './useTextField';

type Props<Input extends FieldValues, Output> = TextFieldProps<Input, Output> & {
  /** Names the field where the message is not directly below it. */
  prefix?: string;
  /** Shown while there is no error. */
  hint?: string;
};

export function FieldError<Input extends FieldValues, Output>({
  prefix,
  hint,
  ...fieldProps
}: Props<Input, Output>): ReactElement | null {
  const { error } = useTextField(fieldProps);
  const message = error && prefix ? `${prefix} – ${error}` : error;
  useAnnouncement(message);

  if (message === undefined && hint === undefined) return null;
  return (
    <AppText
      variant="caption"
      color={message ? 'error' : 'caption'}
      role={message ? 'alert' : undefined}
    >
      {message ?? hint}
    </AppText>
  );
}
