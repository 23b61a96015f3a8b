import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { cardStyles } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ListRow } from '@/components/ListRow';
import { ScreenFrame } from '@/components/Screen';
import { STEP_ICONS } from '@/components/stepStyles';
import { withProject, type ProjectProps } from '@/components/withProject';
import { spacing } from '@/constants/theme';
import { findLatestBalance, findLatestRecord, listRecords } from '@/domain/project';
import type { StepRecord } from '@/domain/records';
import { isStale } from '@/domain/staleness';
import { useLocalizer } from '@/i18n/context';
import type { ScreenProps } from '@/navigation/routes';
import { summarizeRecord } from '@/reports/recordSummary';

type Props = ScreenProps<'History'> & ProjectProps;

function History({ navigation, route, document }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, dates } = localizer;
  const insets = useSafeAreaInsets();
  const { projectId, step } = route.params;

  function renderRecord(record: StepRecord): ReactElement {
    const { headline, caption } = summarizeRecord(localizer, record);
    const latestRecord =
      record.step === 'profit'
        ? findLatestBalance(document, record.mode)
        : findLatestRecord(document, step);
    const badge = isStale(document, record)
      ? { label: t('status.stale'), tone: 'warning' as const }
      : { label: t('history.latest'), tone: 'success' as const };
    return (
      <ListRow
        icon={STEP_ICONS[step]}
        title={headline}
        caption={`${caption}\n${dates.formatDate(record.savedAt, 'dateTime')}`}
        badge={record === latestRecord ? badge : undefined}
        onPress={() => navigation.navigate('Record', { projectId, recordId: record.id })}
        style={cardStyles.surface}
      />
    );
  }

  return (
    <ScreenFrame>
      <Header
        title={t('history.title')}
        subtitle={`${document.project.name} · ${t(`steps.${step}`)}`}
      />
      <FlatList
        data={listRecords(document, step).reverse()}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => renderRecord(item)}
        ListEmptyComponent={
          <EmptyState title={t('history.emptyTitle')} message={t('history.emptyMessage')} />
        }
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.lg }]}
      />
    </ScreenFrame>
  );
}

export const HistoryScreen = withProject<ScreenProps<'History'>>(History);

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
