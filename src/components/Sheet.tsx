import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';
import { useLocalizer } from '@/i18n/context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

type Props = {
  title: string;
  onClose(): void;
  /** Stays above the scrolling content. */
  toolbar?: ReactNode;
  /** Keeps the height constant while the content changes, as in a search. */
  isFullHeight?: boolean;
  children: ReactNode;
};

export function SheetPanel({
  title,
  onClose,
  toolbar,
  isFullHeight,
  children,
}: Props): ReactElement {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.panel, isFullHeight && styles.fullHeight]}>
      <View style={styles.header}>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" color="caption" label={t('common.close')} onPress={onClose} />
      </View>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function Sheet(props: Props): ReactElement {
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    marginTop: 'auto',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
