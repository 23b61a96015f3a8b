import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';

type FrameProps = { children: ReactNode };

/** The page and the green band behind the status bar, for a screen that brings its own list. */
export function ScreenFrame({ children }: FrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      {children}
    </View>
  );
}

type Props = {
  /** Stays in view. */
  header?: ReactNode;
  /** Scrolls with the content. */
  hero?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({ header, hero, footer, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame>
      {header}
      <KeyboardAwareScrollView
        // Leaves room for the focused field's error message above the footer.
        bottomOffset={footerHeight + sizes.touchTarget}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, !footer && { paddingBottom: insets.bottom }]}
      >
        {hero}
        <View style={styles.content}>{children}</View>
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
            style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.brand },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
