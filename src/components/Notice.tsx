import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

const TONE_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle-outline',
};

type Props = {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  /** Whether the screen reader speaks it on appearing. Errors always are. */
  isAnnounced?: boolean;
};

export function Notice({
  tone,
  title,
  message,
  icon = TONE_ICONS[tone],
  action,
  isAnnounced = tone === 'error',
}: Props): ReactElement {
  const { text: color, fill } = tones[tone];
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);

  return (
    <View
      role={isAnnounced ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={color} size={sizes.iconSmall} />
      <View style={styles.body}>
        {title && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="note" color={color}>
            {message}
          </AppText>
        )}
        {action && <TextButton {...action} color={color} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radii.input },
  body: { flex: 1 },
});
