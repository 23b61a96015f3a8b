import * as z from 'zod';

import { createNumberSchema, createOptionalNumberSchema } from '@/components/form/numberSchema';
import type { Form } from '@/components/form/useValidatedForm';
import type { InitialSowingInputs } from '@/domain/initialInputs';
import type { SowingInputs } from '@/domain/recordFactories';
import type { Localizer } from '@/i18n/localizer';

const DEFAULT_TEST_DISTANCE_M = 100;
const DEFAULT_TEST_AREA_M2 = 250;

export function createSowingSchema(localizer: Localizer) {
  const areaM2 = z.number();
  return z.object({
    sowingDate: z.string(),
    targetSeedsM2: createNumberSchema(localizer, 'targetSeedsM2'),
    tgwG: createNumberSchema(localizer, 'tgwG'),
    widthM: createNumberSchema(localizer, 'widthM'),
    // A test by area hides the distance field, whose text must then not block saving.
    test: z.discriminatedUnion('method', [
      z.object({
        method: z.literal('distance'),
        distanceM: createNumberSchema(localizer, 'testDistanceM'),
        areaM2,
      }),
      z.object({ method: z.literal('area'), distanceM: z.string(), areaM2 }),
    ]),
    measuredGrams: createOptionalNumberSchema(localizer, 'measuredGrams'),
    currentSetting: createOptionalNumberSchema(localizer, 'currentSetting'),
  });
}

type SowingFormValues = z.input<ReturnType<typeof createSowingSchema>>;

export type SowingForm = Form<SowingFormValues, SowingInputs>;

export function toSowingFormValues(
  { numbers }: Localizer,
  { drill, ...inputs }: InitialSowingInputs,
): SowingFormValues {
  const areaM2 = drill?.testAreaM2 ?? null;
  const distanceM = areaM2 === null ? drill?.testDistanceM : undefined;
  return {
    sowingDate: inputs.sowingDate,
    targetSeedsM2: numbers.formatInput(inputs.targetSeedsM2),
    tgwG: numbers.formatInput(inputs.tgwG),
    widthM: numbers.formatInput(drill?.widthM),
    test: {
      method: areaM2 === null ? 'distance' : 'area',
      distanceM: numbers.formatInput(distanceM ?? DEFAULT_TEST_DISTANCE_M),
      areaM2: areaM2 ?? DEFAULT_TEST_AREA_M2,
    },
    measuredGrams: numbers.formatInput(inputs.measuredGrams),
    currentSetting: numbers.formatInput(inputs.currentSetting),
  };
}
