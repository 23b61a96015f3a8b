import * as z from 'zod';

import { createNumberSchema } from '@/components/form/numberSchema';
import type { Form } from '@/components/form/useValidatedForm';
import type { OrderInputs } from '@/domain/records';
import { BANDS } from '@/domain/sowingBand';
import type { Localizer } from '@/i18n/localizer';

export function createOrderSchema(localizer: Localizer) {
  return z.object({
    band: z.enum(BANDS),
    targetSeedsM2: createNumberSchema(localizer, 'targetSeedsM2'),
    marginPct: createNumberSchema(localizer, 'marginPct'),
    seedsPerUnit: createNumberSchema(localizer, 'seedsPerUnit'),
    unitPrice: createNumberSchema(localizer, 'unitPrice'),
  });
}

export type OrderForm = Form<z.input<ReturnType<typeof createOrderSchema>>, OrderInputs>;
