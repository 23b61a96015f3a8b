import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '@/constants/theme';

import { AppText } from './AppText';

type Props = { label: string; tone: Tone };

export function Badge({ label, tone }: Props): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: colors[tones[tone].fill] }]}>
      <AppText variant="badge" color={tones[tone].text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs, borderRadius: radii.pill },
});
