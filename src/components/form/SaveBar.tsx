import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { sizes, spacing, type ColorName } from '@/constants/theme';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useLocalizer } from '@/i18n/context';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/store/context';
import { ProjectTooLargeError } from '@/store/projectStore';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ConfirmPanel } from '../ConfirmPanel';
import { Notice } from '../Notice';
import { Overlay } from '../Overlay';
import type { Form } from './useValidatedForm';

type Props<Input extends FieldValues, Output, Result> = {
  form: Form<Input, Output>;
  isValid: boolean;
  summary?: { title: string; caption?: string; invalidCaption?: string; color?: ColorName };
  /** Unsaved changes that `form` does not know of. */
  hasOtherChanges?: boolean;
  onSave(values: Output): Promise<Result>;
  /** Runs once leaving no longer asks for confirmation. The default goes back. */
  onSaved?(result: Result): void;
  onDiscard?(): Promise<void>;
};

/** The footer of a form: its main result, Save, and the question before leaving unsaved changes. */
export function SaveBar<Input extends FieldValues, Output, Result>({
  form,
  isValid,
  summary,
  hasOtherChanges = false,
  onSave,
  onSaved,
  onDiscard,
}: Props<Input, Output, Result>): ReactElement {
  const { t } = useLocalizer();
  const { playSuccessHaptic } = useServices();
  const navigation = useAppNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const { state, run } = useAsyncTask<Result>();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSaved = state.status === 'succeeded';

  usePreventRemove((isDirty || hasOtherChanges) && !isSaved, ({ data }) =>
    setBlockedAction(data.action),
  );

  const handleSaved = useEffectEvent((result: Result) => {
    playSuccessHaptic();
    Keyboard.dismiss();
    if (onSaved) onSaved(result);
    else navigation.goBack();
  });
  useEffect(() => {
    if (state.status === 'succeeded') handleSaved(state.result);
  }, [state]);

  async function discardChanges(action: NavigationAction): Promise<void> {
    await onDiscard?.();
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    <>
      {state.status === 'failed' && (
        <Notice
          tone="error"
          title={t('errors.saveFailedTitle')}
          message={t(
            state.error instanceof ProjectTooLargeError
              ? 'errors.projectTooLarge'
              : 'errors.saveFailedMessage',
          )}
        />
      )}
      <View style={styles.bar}>
        {summary && (
          <View accessible style={styles.summary}>
            <AppText variant="title" color={summary.color}>
              {summary.title}
            </AppText>
            <AppText variant="caption" color="caption">
              {isValid ? summary.caption : (summary.invalidCaption ?? t('form.incomplete'))}
            </AppText>
          </View>
        )}
        <Button
          label={t('common.save')}
          isDisabled={!isValid}
          isBusy={state.status === 'pending' || isSaved}
          onPress={() => run(() => onSave(form.schema.parse(form.getValues())))}
          style={summary ? styles.narrowButton : styles.wideButton}
        />
      </View>
      {blockedAction && (
        <Overlay onClose={() => setBlockedAction(null)}>
          <ConfirmPanel
            title={t('form.discardTitle')}
            message={t('form.discardMessage')}
            confirmLabel={t('form.discard')}
            cancelLabel={t('form.keepEditing')}
            onConfirm={() => discardChanges(blockedAction)}
            onCancel={() => setBlockedAction(null)}
          />
        </Overlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  narrowButton: { minWidth: sizes.saveButtonWidth },
  wideButton: { flex: 1 },
});
