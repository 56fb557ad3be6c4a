import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useErrorAnnouncement } from '@/hooks/useErrorAnnouncement';
import { RADIUS, SPACING } from '@/lib/theme/metrics';
import { useTheme } from '@/providers/ThemeProvider';

import { Icon } from './Icon';
import { Text } from './Text';

const TONE_LOOKS = {
  info: { icon: 'information-circle', fill: 'sunken', content: 'text', onCard: 'cardMutedText' },
  warning: {
    icon: 'alert-circle',
    fill: 'warningTint',
    content: 'warningText',
    onCard: 'cardAccent',
  },
  error: { icon: 'close-circle', fill: 'failTint', content: 'failText', onCard: 'fail' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONE_LOOKS;
  children: string;
  /** On the result card a notice is coloured text with no box. */
  isOnCard?: boolean;
}

export const Notice = memo(function Notice({ tone, children, isOnCard = false }: NoticeProps) {
  const { colors, outlineWidth } = useTheme();
  useErrorAnnouncement(tone === 'error' ? children : undefined);
  const look = TONE_LOOKS[tone];
  const color = isOnCard ? look.onCard : look.content;
  const boxStyle = [
    styles.box,
    { backgroundColor: colors[look.fill], borderColor: colors[color], borderWidth: outlineWidth },
  ];

  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.row, !isOnCard && boxStyle]}>
      <Icon name={look.icon} size={18} color={color} />
      <Text variant="detailMedium" color={color} style={styles.text}>
        {children}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  box: { padding: SPACING.md, borderRadius: RADIUS.field },
  text: { flex: 1 },
});
