import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = {
  title?: string;
  icon?: IconName;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function Card({ title, icon, children, style }: Props): ReactElement {
  return (
    <View style={[cardStyles.surface, cardStyles.content, style]}>
      {title !== undefined && (
        <View style={cardStyles.titleRow}>
          {icon && <Icon name={icon} />}
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        </View>
      )}
      {children}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  surface: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  content: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
