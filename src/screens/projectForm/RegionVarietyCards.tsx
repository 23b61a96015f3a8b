import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { setFieldValue } from '@/components/form/useValidatedForm';
import { Notice } from '@/components/Notice';
import { SelectSheet } from '@/components/SelectSheet';
import { findRegionById, listStandards, listVarieties } from '@/domain/catalog';
import { createLocalizedText } from '@/domain/language';
import type { Project } from '@/domain/project';
import { getStandardByBand } from '@/domain/sowingBand';
import { useLocalizer } from '@/i18n/context';
import { useCatalog } from '@/store/context';

import { RegionSheet } from './RegionSheet';
import type { ProjectForm } from './schema';
import { SelectionButton } from './SelectionButton';
import { useRegionLocator, type LocatorFailure } from './useRegionLocator';

type OpenSheet = { kind: 'region'; failure?: LocatorFailure } | { kind: 'variety' };

type Props = { form: ProjectForm; editedProject: Project | undefined };

export function RegionVarietyCards({ form, editedProject }: Props): ReactElement {
  const { t, dates, translate } = useLocalizer();
  const catalog = useCatalog();
  const [regionId, regionSource, varietyId] = useWatch({
    control: form.control,
    name: ['regionId', 'regionSource', 'varietyId'],
  });
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [clearedVarietyName, setClearedVarietyName] = useState<string | null>(null);

  function listVarietyOptions(id: string): { value: string; title: string; caption: string }[] {
    const options = listVarieties(catalog, id, 'hybrid').map((variety) => ({
      value: variety.id,
      title: translate(createLocalizedText(variety.name, catalog.translations)),
      caption: t('project.bestSown', {
        window: dates.formatWindow(
          getStandardByBand('optimal', listStandards(catalog, id, variety.id)),
        ),
      }),
    }));
    // A project keeps its withdrawn variety for as long as it stays in its region.
    if (
      editedProject?.regionId === id &&
      !options.some(({ value }) => value === editedProject.varietyId)
    ) {
      const { variety } = editedProject.referenceSnapshot;
      options.push({
        value: variety.id,
        title: variety.name,
        caption: t('project.noLongerListed'),
      });
    }
    return options;
  }

  const varietyOptions = listVarietyOptions(regionId);
  const variety = varietyOptions.find(({ value }) => value === varietyId);
  const regionName =
    findRegionById(catalog, regionId)?.name ?? editedProject?.referenceSnapshot.regionName;

  function selectRegion(id: string, source: Project['regionSource']): void {
    setFieldValue(form, 'regionId', id);
    setFieldValue(form, 'regionSource', source);
    if (variety && !listVarietyOptions(id).some(({ value }) => value === varietyId)) {
      setFieldValue(form, 'varietyId', '');
      setClearedVarietyName(variety.title);
    } else {
      setClearedVarietyName(null);
    }
  }

  const locator = useRegionLocator((result) => {
    if ('regionId' in result) selectRegion(result.regionId, 'gps');
    else setSheet({ kind: 'region', failure: result.failure });
  });

  function openSheet(kind: OpenSheet['kind']): void {
    locator.cancel();
    setSheet({ kind });
  }

  return (
    <>
      <Card icon="location-outline" title={t('fields.region')}>
        <Button
          variant="outline"
          icon="locate-outline"
          label={t(locator.isLocating ? 'location.locating' : 'location.useMyLocation')}
          isBusy={locator.isLocating}
          onPress={locator.start}
        />
        <SelectionButton
          label={t('fields.region')}
          placeholder={t('project.chooseRegion')}
          selection={
            regionName === undefined
              ? undefined
              : { title: regionName, caption: t(`project.regionSources.${regionSource}`) }
          }
          onPress={() => openSheet('region')}
        />
      </Card>
      <Card icon="leaf-outline" title={t('fields.variety')}>
        {variety === undefined && clearedVarietyName !== null && (
          <Notice
            isAnnounced
            tone="warning"
            message={t('project.varietyCleared', {
              variety: clearedVarietyName,
              region: regionName,
            })}
          />
        )}
        {varietyOptions.length === 0 ? (
          <AppText color="caption">
            {t(regionName ? 'project.noVarieties' : 'project.regionFirst')}
          </AppText>
        ) : (
          <SelectionButton
            label={t('fields.variety')}
            placeholder={t('project.chooseVariety')}
            selection={variety}
            onPress={() => openSheet('variety')}
          />
        )}
      </Card>
      {sheet?.kind === 'region' && (
        <RegionSheet
          regionId={regionId}
          failure={sheet.failure}
          onSelect={(id) => selectRegion(id, 'manual')}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet?.kind === 'variety' && (
        <SelectSheet
          isSearchable
          title={t('project.chooseVariety')}
          options={varietyOptions}
          value={varietyId}
          onSelect={(id) => setFieldValue(form, 'varietyId', id)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
