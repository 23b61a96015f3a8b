import type { ReactElement } from 'react';

import type { StandardFigures } from '@/domain/records';
import { BANDS, getStandardByBand, type Band } from '@/domain/sowingBand';
import { useLocalizer } from '@/i18n/context';

import { OptionCards } from '../OptionCards';

type Props = {
  label: string;
  standards: readonly StandardFigures[];
  band: Band;
  onChange(band: Band): void;
};

export function BandSelector({ label, standards, band, onChange }: Props): ReactElement {
  const { t, dates } = useLocalizer();
  const options = BANDS.map((value) => {
    const standard = getStandardByBand(value, standards);
    return {
      value,
      title: t(`bands.${value}`),
      caption: dates.formatWindow(standard),
      figure: `${standard.targetSeedsM2}/m²`,
    };
  });

  return <OptionCards label={label} options={options} value={band} onChange={onChange} />;
}
