import * as z from 'zod';

import {
  createNumberSchema,
  createOptionalNumberSchema,
  type Quantity,
} from '@/components/form/numberSchema';
import type { Form } from '@/components/form/useValidatedForm';
import type { InitialProfitInputs } from '@/domain/initialInputs';
import type { CropInput, CropPair } from '@/domain/profit';
import type { Localizer } from '@/i18n/localizer';

export const CROPS = ['hybrid', 'line'] as const;
export type Crop = (typeof CROPS)[number];

export function createProfitSchema(localizer: Localizer) {
  const createZeroDefaultSchema = (quantity: Quantity): z.ZodType<number, string> =>
    createOptionalNumberSchema(localizer, quantity).transform((value) => value ?? 0);
  const crop = z.object({
    grainT: createNumberSchema(localizer, 'yieldTHa'),
    grainPrice: createNumberSchema(localizer, 'pricePerT'),
    strawT: createZeroDefaultSchema('yieldTHa'),
    strawPrice: createZeroDefaultSchema('pricePerT'),
    seedCost: createNumberSchema(localizer, 'seedCost'),
    otherCost: createZeroDefaultSchema('otherCost'),
  });
  return z.object({ hybrid: crop, line: crop, lineVarietyId: z.string().nullable() });
}

type ProfitFormValues = z.input<ReturnType<typeof createProfitSchema>>;

export type ProfitValues = CropPair & { lineVarietyId: string | null };
export type ProfitForm = Form<ProfitFormValues, ProfitValues>;

function toCropValues({ numbers }: Localizer, crop: Partial<CropInput>): ProfitFormValues[Crop] {
  // An optional field that was saved as 0 reopens empty, as it was typed.
  return {
    grainT: numbers.formatInput(crop.grainT),
    grainPrice: numbers.formatEuroInput(crop.grainPrice),
    strawT: numbers.formatInput(crop.strawT || null),
    strawPrice: numbers.formatEuroInput(crop.strawPrice || null),
    seedCost: numbers.formatEuroInput(crop.seedCost),
    otherCost: numbers.formatEuroInput(crop.otherCost || null),
  };
}

export function toProfitFormValues(
  localizer: Localizer,
  inputs: InitialProfitInputs,
): ProfitFormValues {
  return {
    hybrid: toCropValues(localizer, inputs.hybrid),
    line: toCropValues(localizer, inputs.line),
    lineVarietyId: inputs.lineVarietyId,
  };
}
