import * as z from 'zod';

import { createNumberSchema, createOptionalNumberSchema } from '@/components/form/numberSchema';
import type { Form } from '@/components/form/useValidatedForm';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import type { ProjectSettings } from '@/domain/project';
import type { Localizer } from '@/i18n/localizer';

export function createProjectSchema(localizer: Localizer) {
  const nameMessage = localizer.t('validation.name', { max: MAX_NAME_LENGTH });
  return z.object({
    name: z.string().trim().min(1, nameMessage).max(MAX_NAME_LENGTH, nameMessage),
    areaHa: createNumberSchema(localizer, 'areaHa'),
    rowSpacingCm: createOptionalNumberSchema(localizer, 'rowSpacingCm'),
    harvestYear: z.int(),
    regionId: z.string().min(1),
    regionSource: z.enum(['gps', 'manual']),
    varietyId: z.string().min(1),
  });
}

export type ProjectForm = Form<z.input<ReturnType<typeof createProjectSchema>>, ProjectSettings>;
