import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

type Props = { name: IconName; isDestructive?: boolean };

export function IconTile({ name, isDestructive }: Props): ReactElement {
  return (
    <View style={[styles.tile, isDestructive && styles.destructive]}>
      <Icon name={name} color={isDestructive ? 'error' : 'brand'} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.iconTile,
  },
  destructive: { backgroundColor: colors.errorFill },
});
