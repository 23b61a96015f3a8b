import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Footnote } from '@/components/Footnote';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { radii, spacing } from '@/constants/theme';
import { useLocalizer } from '@/i18n/context';

import { StorageNotices } from './StorageNotices';

type Props = { onCreate(): void };

export function EmptyHome({ onCreate }: Props): ReactElement {
  const { t } = useLocalizer();
  return (
    <Screen hero={<Hero title={t('app.name')} subtitle={t('app.tagline')} />}>
      <StorageNotices />
      <EmptyState title={t('home.emptyTitle')} message={t('home.emptyMessage')}>
        <Button icon="add" label={t('home.create')} onPress={onCreate} style={styles.button} />
        <Footnote icon="lock-closed-outline" text={t('home.noAccount')} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xl, borderRadius: radii.pill },
});
