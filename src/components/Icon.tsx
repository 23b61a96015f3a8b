import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors, sizes, type ColorName } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; color?: ColorName; size?: number };

/** Decorative: the control or the text beside it carries the accessible name. */
export function Icon({ name, color = 'brand', size = sizes.icon }: Props): ReactElement {
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}
