import type { Tone } from '@/constants/theme';
import type { Step } from '@/domain/records';
import type { StepStatus } from '@/domain/staleness';

import type { IconName } from './Icon';

export const STEP_ICONS: Record<Step, IconName> = {
  order: 'cube-outline',
  sowing: 'speedometer-outline',
  emergence: 'leaf-outline',
  profit: 'trending-up-outline',
};

export const STATUS_TONES: Record<StepStatus, Tone> = {
  todo: 'neutral',
  done: 'success',
  stale: 'warning',
};
