import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

type Props = { onClose(): void; children: ReactNode };

/**
 * The modal layer under a sheet or a dialog. iOS cannot present one modal while it dismisses
 * another, so a sheet that leads to a dialog swaps the children of one `Overlay`.
 */
export function Overlay({ onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  // A field below the overlay would otherwise keep the keyboard open over it.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.layer, { paddingTop: insets.top + spacing.lg }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  layer: { flex: 1, pointerEvents: 'box-none' },
});
