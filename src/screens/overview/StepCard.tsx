import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { cardStyles } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { STATUS_TONES, STEP_ICONS } from '@/components/stepStyles';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { findLatestRecord, type ProjectDocument } from '@/domain/project';
import type { Step } from '@/domain/records';
import { getStepStatus } from '@/domain/staleness';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useLocalizer } from '@/i18n/context';
import { STEP_ROUTES, useAppNavigation } from '@/navigation/routes';
import { summarizeRecord } from '@/reports/recordSummary';
import { describeStaleness } from '@/reports/resultText';

type Props = { document: ProjectDocument; step: Step };

export function StepCard({ document, step }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const record = findLatestRecord(document, step);
  const summary = record && summarizeRecord(localizer, record);
  const staleness = record && describeStaleness(localizer, document, record);
  const status = getStepStatus(document, step);

  const title = t(`steps.${step}`);
  const statusLabel = t(`status.${status}`);
  const caption = staleness ?? summary?.caption ?? t(`${step}.prompt`);
  const currentColor = summary?.tone === 'error' ? 'error' : 'text';

  return (
    <Touchable
      label={[title, statusLabel, summary?.headline, caption].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate(STEP_ROUTES[step], { projectId: document.project.id })}
      style={[cardStyles.surface, styles.card]}
    >
      <IconTile name={STEP_ICONS[step]} />
      <View style={styles.body}>
        <Row>
          <AppText variant="heading">{title}</AppText>
          <Badge label={statusLabel} tone={STATUS_TONES[status]} />
        </Row>
        {summary && (
          <AppText variant="title" color={staleness ? 'caption' : currentColor}>
            {summary.headline}
          </AppText>
        )}
        <AppText variant="caption" color={staleness ? 'warning' : 'caption'}>
          {caption}
        </AppText>
        {staleness && (
          <AppText variant="label" color="brand">
            {t('stale.recalculate')}
          </AppText>
        )}
      </View>
      {!isCompact && <Icon name="chevron-forward" color="caption" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.md },
  body: { flex: 1, gap: spacing.xxs },
});
