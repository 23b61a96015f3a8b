import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { setFieldValue } from '@/components/form/useValidatedForm';
import { SelectSheet } from '@/components/SelectSheet';
import { Touchable } from '@/components/Touchable';
import type { ProjectProps } from '@/components/withProject';
import { findLineVarietyName, getVarietyName, listVarieties } from '@/domain/catalog';
import { getLineSeedCost } from '@/domain/initialInputs';
import { createLocalizedText } from '@/domain/language';
import { findCurrentRecord } from '@/domain/staleness';
import { useLocalizer } from '@/i18n/context';
import { useCatalog } from '@/store/context';

import { CropRow } from './CropRow';
import type { ProfitForm } from './schema';
import { TableRow } from './TableRow';

type Props = ProjectProps & { form: ProfitForm };

function LineVarietyButton({ form, document }: Omit<Props, 'reference'>): ReactElement {
  const { t, numbers, translate } = useLocalizer();
  const catalog = useCatalog();
  const lineVarietyId = useWatch({ control: form.control, name: 'lineVarietyId' });
  const [isOpen, setIsOpen] = useState(false);
  const { regionId } = document.project;
  const varieties = listVarieties(catalog, regionId, 'line');
  const localizedName = findLineVarietyName(catalog, document, lineVarietyId);
  const name = localizedName ? translate(localizedName) : t('profit.noLineVariety');

  function selectVariety(varietyId: string | null): void {
    const variety = varieties.find(({ id }) => id === varietyId);
    if (variety === undefined) return;
    setFieldValue(form, 'lineVarietyId', variety.id);
    setFieldValue(
      form,
      'line.seedCost',
      numbers.formatEuroInput(getLineSeedCost(catalog, regionId, variety)),
    );
  }

  return (
    <>
      <Touchable
        label={`${t('profit.lineVariety')}: ${name}`}
        disabled={varieties.length === 0}
        onPress={() => setIsOpen(true)}
      >
        <AppText variant="bodyStrong">{t('profit.line')}</AppText>
        <AppText variant="caption" color="caption" style={varieties.length > 0 && styles.link}>
          {name}
        </AppText>
      </Touchable>
      {isOpen && (
        <SelectSheet
          title={t('profit.lineVariety')}
          options={varieties.map((variety) => ({
            value: variety.id,
            title: translate(createLocalizedText(variety.name, catalog.translations)),
            caption: `${t('fields.seedCost')} ${numbers.formatEuros(getLineSeedCost(catalog, regionId, variety))}/ha`,
          }))}
          value={lineVarietyId}
          onSelect={selectVariety}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function CropTable({ form, document, reference }: Props): ReactElement {
  const { t, translate } = useLocalizer();
  return (
    <Card>
      <TableRow
        label={null}
        left={
          <View>
            <AppText variant="bodyStrong" color="brand">
              {t('profit.hybrid')}
            </AppText>
            <AppText variant="caption" color="caption">
              {translate(getVarietyName(reference))}
            </AppText>
          </View>
        }
        right={<LineVarietyButton form={form} document={document} />}
      />
      <CropRow form={form} field="grainT" quantity="yieldTHa" />
      <CropRow form={form} field="grainPrice" quantity="pricePerT" />
      <CropRow form={form} field="strawT" quantity="yieldTHa" isOptional />
      <CropRow form={form} field="strawPrice" quantity="pricePerT" isOptional />
      <CropRow form={form} field="seedCost" quantity="seedCost" />
      <CropRow form={form} field="otherCost" quantity="otherCost" isOptional />
      {findCurrentRecord(document, 'order') === undefined && (
        <AppText variant="caption" color="caption">
          {t('profit.noOrder')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
