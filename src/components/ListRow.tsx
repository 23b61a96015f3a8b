import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  title: string;
  caption: string;
  isDestructive?: boolean;
  badge?: { label: string; tone: Tone };
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
};

export function ListRow({
  icon,
  title,
  caption,
  isDestructive,
  badge,
  onPress,
  style,
}: Props): ReactElement {
  const label = [title, badge?.label, caption].filter(Boolean).join(', ');
  const content = (
    <>
      <IconTile name={icon} isDestructive={isDestructive} />
      <View style={styles.body}>
        <Row>
          <AppText variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
            {title}
          </AppText>
          {badge && <Badge {...badge} />}
        </Row>
        <AppText variant="caption" color="caption">
          {caption}
        </AppText>
      </View>
    </>
  );

  if (onPress === undefined) {
    return (
      <View accessible aria-label={label} style={[styles.row, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} onPress={onPress} style={[styles.row, style]}>
      {content}
      <Icon name="chevron-forward" color="caption" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: { flex: 1 },
});
