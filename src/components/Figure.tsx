import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/constants/theme';

import { AppText } from './AppText';

type Props = { value: string; unit: string; caption?: string; color?: ColorName };

export function Figure({ value, unit, caption, color = 'brandDark' }: Props): ReactElement {
  const text = `${value} ${unit}`;
  return (
    <View accessible aria-label={caption ? `${caption}: ${text}` : text}>
      {caption && (
        <AppText variant="caption" color="caption">
          {caption}
        </AppText>
      )}
      <View style={styles.line}>
        <AppText variant="figure" color={color}>
          {value}
        </AppText>
        <AppText variant="bodyStrong" color={color}>
          {unit}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
