import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useLocalizer } from '@/i18n/context';

import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** If it rejects, the dialog shows the failure and stays open. */
  onConfirm(): Promise<void>;
  onCancel(): void;
};

/** The dialog for a destructive action. Render it inside an `Overlay`. */
export function ConfirmPanel({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const { state, run } = useAsyncTask();

  return (
    <View style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="label" style={styles.message}>
          {message}
        </AppText>
        {state.status === 'failed' && <Notice tone="error" message={t('errors.deleteFailed')} />}
        <Button
          variant="danger"
          label={confirmLabel}
          isBusy={state.status === 'pending'}
          onPress={() => run(onConfirm)}
        />
        <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: sizes.dialogMaxWidth,
    marginVertical: 'auto',
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  message: { marginBottom: spacing.sm },
});
