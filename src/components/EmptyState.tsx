import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors, sizes, spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

import { AppText } from './AppText';
import { WheatEar } from './WheatEar';

type Props = { title: string; message: string; children?: ReactNode };

export function EmptyState({ title, message, children }: Props): ReactElement {
  const size = useIsCompact() ? sizes.illustrationSmall : sizes.illustration;

  return (
    <View style={styles.container}>
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 200 200">
          <Circle cx={100} cy={100} r={100} fill={colors.iconTile} />
          <Circle cx={152} cy={50} r={19} fill={colors.sun} />
          <WheatEar
            color={colors.wheatLight}
            transform="translate(62 156) rotate(-9) scale(0.85)"
          />
          <WheatEar
            color={colors.wheatLight}
            transform="translate(138 156) rotate(9) scale(0.85)"
          />
          <WheatEar color={colors.wheatDark} transform="translate(100 154) scale(1.22)" />
          <Path
            d="M20 160Q60 146 104 152T182.5 156.5A100 100 0 0 1 20 160Z"
            fill={colors.chartInRange}
          />
          <Path d="M40 180Q100 164 169.4 172A100 100 0 0 1 40 180Z" fill={colors.brand} />
        </Svg>
      </View>
      <View style={styles.text}>
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="caption" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  text: { gap: spacing.sm },
});
