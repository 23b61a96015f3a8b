import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';

/** True on a narrow phone or with enlarged text, where a row's items need to stack. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.compactWidth;
}
