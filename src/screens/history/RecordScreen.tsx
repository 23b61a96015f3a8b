import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ConfirmPanel } from '@/components/ConfirmPanel';
import { EmergenceBar } from '@/components/EmergenceBar';
import { Footnote } from '@/components/Footnote';
import { Header } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Overlay } from '@/components/Overlay';
import { ResultPanel } from '@/components/ResultPanel';
import { Screen } from '@/components/Screen';
import { ValueRow } from '@/components/ValueRow';
import { withProject, type ProjectProps } from '@/components/withProject';
import { tones } from '@/constants/theme';
import { useLocalizer } from '@/i18n/context';
import type { ScreenProps } from '@/navigation/routes';
import { describeRecordOrigin, listRecordSections } from '@/reports/recordDetails';
import { summarizeRecord } from '@/reports/recordSummary';
import { describeStaleness } from '@/reports/resultText';
import { useProjectStore } from '@/store/context';

type Props = ScreenProps<'Record'> & ProjectProps;

function RecordDetails({ navigation, route, document }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, dates, translate } = localizer;
  const deleteRecord = useProjectStore((state) => state.deleteRecord);
  const { projectId, recordId } = route.params;
  // Kept in state, so that a deleted record stays visible while its screen slides away.
  const [record] = useState(() => document.records.find(({ id }) => id === recordId));
  const [isConfirming, setIsConfirming] = useState(false);
  if (record === undefined) throw new Error(`projectId=${projectId} has no recordId=${recordId}`);

  const { headline, caption, tone } = summarizeRecord(localizer, record);
  // An order and a sowing have no verdict, and look as they do in their calculator.
  const panelTone = record.step === 'order' || record.step === 'sowing' ? 'success' : tone;
  const staleness = describeStaleness(localizer, document, record);
  const savedAt = dates.formatDate(record.savedAt, 'dateTime');

  async function confirmDeletion(): Promise<void> {
    await deleteRecord(projectId, recordId);
    setIsConfirming(false);
    navigation.goBack();
  }

  const header = (
    <Header
      title={t(`${record.step}.title`)}
      subtitle={`${document.project.name} · ${savedAt}`}
      action={
        <IconButton
          icon="trash-outline"
          color="onBrand"
          label={t('record.delete')}
          onPress={() => setIsConfirming(true)}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      {staleness && <Notice tone="warning" title={t('status.stale')} message={staleness} />}
      <ResultPanel tone={panelTone}>
        <View>
          <AppText variant="heroTitle" color={tones[panelTone].text}>
            {headline}
          </AppText>
          <AppText color="label">{caption}</AppText>
        </View>
      </ResultPanel>
      {record.step === 'emergence' && (
        <Card>
          <EmergenceBar standard={record.inputSnapshot.standard} plantsM2={record.plantsM2} />
          <Notice tone={tone} message={translate(record.advice)} />
        </Card>
      )}
      {listRecordSections(localizer, record).map(({ title, rows }) => (
        <Card key={title} title={title}>
          {rows.map(([label, value]) => (
            <ValueRow key={label} label={label} value={value} />
          ))}
        </Card>
      ))}
      <Footnote icon="information-circle-outline" text={describeRecordOrigin(localizer, record)} />
      {isConfirming && (
        <Overlay onClose={() => setIsConfirming(false)}>
          <ConfirmPanel
            title={t('record.deleteTitle')}
            message={t('record.deleteMessage', { result: headline, date: savedAt })}
            confirmLabel={t('common.delete')}
            onConfirm={confirmDeletion}
            onCancel={() => setIsConfirming(false)}
          />
        </Overlay>
      )}
    </Screen>
  );
}

export const RecordScreen = withProject<ScreenProps<'Record'>>(RecordDetails);
