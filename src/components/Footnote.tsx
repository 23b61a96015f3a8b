import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; text: string };

export function Footnote({ icon, text }: Props): ReactElement {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} color="caption" size={sizes.iconSmall} />
      <AppText variant="caption" color="caption">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: spacing.sm },
});
