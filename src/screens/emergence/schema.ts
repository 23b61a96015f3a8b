import * as z from 'zod';

import { createNumberSchema } from '@/components/form/numberSchema';
import type { Form } from '@/components/form/useValidatedForm';
import type { InitialEmergenceInputs } from '@/domain/initialInputs';
import type { EmergenceInputs } from '@/domain/records';
import { BANDS } from '@/domain/sowingBand';
import type { Localizer } from '@/i18n/localizer';
import type { EmergenceDraft } from '@/store/draftStore';

export const EMPTY_COUNT = { plants: '', rowLengthM: '1' };

export function createEmergenceSchema(localizer: Localizer) {
  return z.object({
    countDate: z.string(),
    band: z.enum(BANDS),
    rowSpacingCm: createNumberSchema(localizer, 'rowSpacingCm'),
    counts: z
      .array(
        z.object({
          plants: createNumberSchema(localizer, 'plants'),
          rowLengthM: createNumberSchema(localizer, 'rowLengthM'),
        }),
      )
      .min(1),
  });
}

export type EmergenceForm = Form<EmergenceDraft, EmergenceInputs>;

export function toEmergenceFormValues(
  { numbers }: Localizer,
  inputs: InitialEmergenceInputs,
): EmergenceDraft {
  const counts = inputs.counts.map(({ plants, rowLengthM }) => ({
    plants: numbers.formatInput(plants),
    rowLengthM: numbers.formatInput(rowLengthM),
  }));
  return {
    countDate: inputs.countDate,
    band: inputs.band,
    rowSpacingCm: numbers.formatInput(inputs.rowSpacingCm),
    counts: counts.length > 0 ? counts : [EMPTY_COUNT],
  };
}
