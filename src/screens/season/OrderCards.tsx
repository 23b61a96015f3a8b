import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Row';
import { colors } from '@/constants/theme';
import { calculateExactUnits } from '@/domain/order';
import type { SeasonOrder, SeasonOrderGroup } from '@/domain/seasonSummary';
import { useLocalizer } from '@/i18n/context';
import { useAppNavigation } from '@/navigation/routes';
import { describeUnits } from '@/reports/resultText';
import { formatExactUnits, getGroupVarietyName } from '@/reports/seasonReport';

import { PagedList } from './PagedList';
import { ProjectLink } from './ProjectLink';

export function OrderGroupCard({ group }: { group: SeasonOrderGroup }): ReactElement {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const navigation = useAppNavigation();
  const notes = [
    t('season.pricePerUnit', { price: numbers.formatEuros(group.unitPrice) }),
    group.unitsSaved > 0 && t('season.unitsSaved', { count: group.unitsSaved }),
  ];

  return (
    <Card icon="cube-outline" title={getGroupVarietyName(localizer, group)}>
      <PagedList
        items={group.orders}
        renderItem={({ project, seedsNeeded, seedsPerUnit, targetSeedsM2 }) => (
          <ProjectLink
            key={project.id}
            name={project.name}
            caption={`${numbers.formatQuantity(project.areaHa, 'hectares')} · ${numbers.formatQuantity(targetSeedsM2, 'seedsM2')}`}
            value={t('order.unitCount', {
              count: calculateExactUnits(seedsNeeded, seedsPerUnit),
              amount: formatExactUnits(localizer, seedsNeeded, seedsPerUnit),
            })}
            onPress={() => navigation.navigate('Order', { projectId: project.id })}
          />
        )}
      />
      <Divider />
      <View>
        <Row>
          <AppText variant="bodyStrong">
            {describeUnits(localizer, group.unitsToOrder, group.seedsPerUnit)}
          </AppText>
          <AppText variant="title">{numbers.formatEuros(group.totalCost)}</AppText>
        </Row>
        <AppText variant="caption" color="caption">
          {notes.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </Card>
  );
}

export function ExcludedProjectsCard({
  items,
}: {
  items: SeasonOrder['excludedProjects'];
}): ReactElement {
  const { t } = useLocalizer();
  const navigation = useAppNavigation();

  return (
    <Card style={styles.warningCard}>
      <AppText variant="heading" color="warning" role="heading">
        {t('season.notCounted')}
      </AppText>
      <PagedList
        items={items}
        renderItem={({ project, reason }) => (
          <ProjectLink
            key={project.id}
            name={project.name}
            caption={t(`season.exclusions.${reason}`)}
            value={t(reason === 'stale' ? 'stale.recalculate' : 'season.planOrder')}
            valueColor="warning"
            onPress={() => navigation.navigate('Order', { projectId: project.id })}
          />
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  warningCard: { backgroundColor: colors.warningFill, boxShadow: 'none' },
});
