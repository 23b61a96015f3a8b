import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing, type ColorName } from '@/constants/theme';

type Props = {
  name: string;
  caption: string;
  value: string;
  valueColor?: ColorName;
  onPress(): void;
};

export function ProjectLink({ name, caption, value, valueColor, onPress }: Props): ReactElement {
  return (
    <Touchable
      role="link"
      label={`${name}, ${caption}, ${value}`}
      onPress={onPress}
      style={styles.link}
    >
      <View style={styles.text}>
        <Row>
          <AppText>{name}</AppText>
          <AppText variant="bodyStrong" color={valueColor}>
            {value}
          </AppText>
        </Row>
        <AppText variant="caption" color="caption">
          {caption}
        </AppText>
      </View>

      <Icon name="chevron-forward" color="caption" size={sizes.iconSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  text: { flex: 1 },
});
