import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, spacing } from '@/constants/theme';
import { useLocalizer } from '@/i18n/context';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { InputBox } from './InputBox';

type Props = { query: string; onChange(query: string): void };

export function SearchField({ query, onChange }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <InputBox
      label={t('search.label')}
      placeholder={t('search.label')}
      value={query}
      onChangeText={onChange}
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
      style={styles.input}
      leading={
        <View style={styles.icon}>
          <Icon name="search" color="caption" />
        </View>
      }
    />
  );
}

export function EmptySearch({ query }: Pick<Props, 'query'>): ReactElement {
  const { t } = useLocalizer();
  return (
    <View style={styles.empty}>
      <AppText variant="heading" align="center">
        {t('search.emptyTitle', { query: query.trim() })}
      </AppText>
      <AppText color="caption" align="center">
        {t('search.emptyMessage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: spacing.md },
  input: { fontFamily: fonts.regular },
  empty: { gap: spacing.xs, padding: spacing.xxl },
});
