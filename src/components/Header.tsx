import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { useLocalizer } from '@/i18n/context';
import { useAppNavigation } from '@/navigation/routes';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="arrow-back"
      color="onBrand"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

type Props = { title: string; subtitle?: string; action?: ReactNode };

export function Header({ title, subtitle, action }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.titles}>
        <AppText variant="title" color="onBrand" role="heading">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="onBrand">
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.brand,
  },
  titles: { flex: 1 },
});
