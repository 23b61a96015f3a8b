import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

import { AppText } from './AppText';
import type { Stat } from './StatRow';
import { WheatEar } from './WheatEar';

type Props = {
  title: string;
  subtitle?: string;
  toolbar?: ReactNode;
  stats?: readonly Stat[];
  children?: ReactNode;
};

export function Hero({ title, subtitle, toolbar, stats, children }: Props): ReactElement {
  const isCompact = useIsCompact();

  return (
    <View>
      <View style={styles.overscrollFill} />
      <View style={styles.hero}>
        <View aria-hidden style={styles.watermark}>
          <Svg width={sizes.watermark} height={sizes.watermark} viewBox="0 0 100 100">
            <WheatEar color={colors.brandWatermark} transform="translate(56 98) rotate(6)" />
            <WheatEar
              color={colors.brandWatermark}
              transform="translate(82 104) rotate(14) scale(0.78)"
            />
          </Svg>
        </View>
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        <AppText variant="heroTitle" color="onBrand" role="heading">
          {title}
        </AppText>
        {subtitle && <AppText color="onBrand">{subtitle}</AppText>}
        {children}
        {stats && (
          <View style={styles.stats}>
            {stats.map(({ label, value }) => (
              <View
                key={label}
                accessible
                aria-label={`${value} ${label}`}
                style={[styles.stat, !isCompact && styles.evenStat]}
              >
                <AppText variant={isCompact ? 'bodyStrong' : 'heading'} color="onBrand">
                  {value}
                </AppText>
                <AppText variant="micro" color="onBrand">
                  {label}
                </AppText>
              </View>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the hero joined to the status bar while iOS bounces the scroll view.
  overscrollFill: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    aspectRatio: 0.5,
    backgroundColor: colors.brand,
  },
  hero: {
    gap: spacing.xxs,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.brand,
  },
  watermark: { position: 'absolute', top: 0, right: 0 },
  toolbar: { flexDirection: 'row', marginTop: -spacing.sm, marginHorizontal: -spacing.md },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  stat: {
    flexGrow: 1,

    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.brandTile,
  },
  evenStat: { minWidth: '30%' },
});
