import type { ReactElement } from 'react';

import type { RegionalStandard } from '@/api/types.gen';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { IndicativeNote } from '@/components/calculator/IndicativeNote';
import { Card } from '@/components/Card';
import { EmergenceBar } from '@/components/EmergenceBar';
import { Figure } from '@/components/Figure';
import { calculateIfDefined } from '@/components/form/calculateIfDefined';
import { SaveBar } from '@/components/form/SaveBar';
import { useParsedValues } from '@/components/form/useValidatedForm';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { StatRow, type Stat } from '@/components/StatRow';
import {
  calculateCountRange,
  calculateEmergence,
  calculateEstablishmentPct,
} from '@/domain/emergence';
import type { ReferenceSnapshot } from '@/domain/project';
import { createEmergenceCheck, getAdvice } from '@/domain/recordFactories';
import type { EmergenceInputs } from '@/domain/records';
import { useLocalizer } from '@/i18n/context';
import { DASH } from '@/i18n/numberFormatter';
import { VERDICT_TONES } from '@/reports/recordSummary';
import { formatPlantsM2, getPlantsM2Options } from '@/reports/resultText';
import { useProjectStore, useStores } from '@/store/context';

import type { EmergenceForm } from './schema';

type FormResult = Partial<EmergenceInputs> & {
  result: ReturnType<typeof calculateEmergence> | undefined;
  isValid: boolean;
};

function useEmergenceResult(form: EmergenceForm, standard: RegionalStandard): FormResult {
  const { values, isValid } = useParsedValues(form);
  const { counts, rowSpacingCm } = values;
  const result = calculateIfDefined({ ...standard, counts, rowSpacingCm }, calculateEmergence);
  return { ...values, result, isValid };
}

type Props = { form: EmergenceForm; standard: RegionalStandard };

type ResultProps = Props & { sownSeedsM2: number | undefined };

export function EmergenceGauge({ form, standard, sownSeedsM2 }: ResultProps): ReactElement {
  const { t, numbers } = useLocalizer();
  const { counts, rowSpacingCm, result } = useEmergenceResult(form, standard);
  const range = counts && rowSpacingCm ? calculateCountRange(counts, rowSpacingCm) : undefined;

  const stats: Stat[] = [];
  if (sownSeedsM2 !== undefined) {
    const establishmentPct = result && calculateEstablishmentPct(result.plantsM2, sownSeedsM2);
    stats.push({
      label: t('emergence.established'),
      value: numbers.formatPercent(establishmentPct, { decimals: 0 }),
    });
  }
  stats.push({
    label: t('emergence.range'),
    value: range
      ? [range.min, range.max]
          .map((value) => numbers.formatNumber(value, { decimals: 0 }))
          .join(' – ')
      : DASH,
  });

  return (
    <Card>
      <Row>
        <Figure
          color="text"
          value={
            result
              ? numbers.formatNumber(result.plantsM2, getPlantsM2Options(result.plantsM2, standard))
              : DASH
          }
          unit={t('units.plantsM2')}
        />
        {result && (
          <Badge
            label={t(`emergence.verdicts.${result.verdict}`)}
            tone={VERDICT_TONES[result.verdict]}
          />
        )}
      </Row>
      <EmergenceBar standard={standard} plantsM2={result?.plantsM2} />
      <StatRow stats={stats} fill="neutralFill" />
      {sownSeedsM2 !== undefined && sownSeedsM2 !== standard.targetSeedsM2 && (
        <AppText variant="note" color="label">
          {t('emergence.otherDensity', {
            sown: numbers.formatQuantity(sownSeedsM2, 'seedsM2'),
            standard: numbers.formatQuantity(standard.targetSeedsM2, 'seedsM2'),
          })}
        </AppText>
      )}
      <IndicativeNote />
    </Card>
  );
}

/** Placed below the counts: its height varies, and would move the buttons under the thumb. */
export function EmergenceAdvice({
  form,
  standard,
  reference,
}: Props & { reference: ReferenceSnapshot }): ReactElement | null {
  const { translate } = useLocalizer();
  const verdict = useEmergenceResult(form, standard).result?.verdict;
  if (verdict === undefined) return null;

  return (
    <Notice
      tone={VERDICT_TONES[verdict]}

      message={translate(getAdvice(reference, standard, verdict))}
    />
  );
}

export function EmergenceFooter({
  form,
  standard,
  projectId,
  hasRestoredDraft,
}: Props & { projectId: string; hasRestoredDraft: boolean }): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { drafts } = useStores();
  const addRecord = useProjectStore((state) => state.addRecord);
  const { counts, rowSpacingCm, result, isValid } = useEmergenceResult(form, standard);

  // A draft that could not be removed only reappears as unsaved counts, which loses nothing.
  const removeDraft = (): Promise<void> => drafts.remove(projectId).catch(() => undefined);

  async function saveCheck(inputs: EmergenceInputs): Promise<void> {
    await addRecord(projectId, (context) => createEmergenceCheck(inputs, context));
    await removeDraft();
  }

  return (
    <SaveBar
      form={form}
      isValid={isValid}
      hasOtherChanges={hasRestoredDraft}
      summary={{
        title: result ? formatPlantsM2(localizer, result.plantsM2, standard) : DASH,
        caption:
          result &&
          `${t('emergence.countTotal', { count: counts?.length })} · ${t(`emergence.verdicts.${result.verdict}`)}`,
        invalidCaption: t(rowSpacingCm ? 'emergence.enterCounts' : 'emergence.enterRowSpacing'),
      }}
      onSave={saveCheck}
      onDiscard={removeDraft}
    />
  );
}
