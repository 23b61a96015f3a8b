import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/TextButton';
import { colors, radii, spacing } from '@/constants/theme';
import type { CalibrationTest } from '@/domain/drill';
import { useLocalizer } from '@/i18n/context';

type Props = { method: CalibrationTest['method'] };

export function CalibrationSteps({ method }: Props): ReactElement {
  const { t } = useLocalizer();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <>
      <TextButton
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={t('calibration.stepsTitle')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.list}>
          {(['prime', method, 'weigh'] as const).map((step, index) => (
            <View key={step} style={styles.item}>
              <AppText variant="label" color="brand" style={styles.number}>
                {index + 1}
              </AppText>
              <AppText variant="note" color="label">
                {t(`calibration.steps.${step}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.neutralFill,
  },
  item: { flexDirection: 'row', gap: spacing.sm },
  number: { flexShrink: 0, minWidth: spacing.md },
});
