import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { WheatEar } from '@/components/WheatEar';
import { colors, sizes, spacing } from '@/constants/theme';
import { useLocalizer } from '@/i18n/context';

const SLOW_LOAD_MS = 2_000;

export function LaunchScreen(): ReactElement {
  const { t } = useLocalizer();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_LOAD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('launch.loading')} style={styles.screen}>
      <Svg width={sizes.watermark} height={sizes.watermark} viewBox="0 0 100 100">
        <WheatEar color={colors.onBrand} transform="translate(50 95)" />
      </Svg>
      {isSlow && (
        <View style={styles.message}>
          <ActivityIndicator color={colors.onBrand} />
          <AppText color="onBrand" align="center">
            {t('launch.slow')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
  message: { position: 'absolute', top: '66%', gap: spacing.md, paddingHorizontal: spacing.xxl },
});
