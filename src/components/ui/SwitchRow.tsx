import { View } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { RADIUS } from '@/lib/theme/metrics';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. It is drawn, since the system's has no high-contrast outline. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      accessibilityHint={props.detail}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors, outlineWidth }) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: RADIUS.round,
    borderWidth: outlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.switchTrack,
  },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 25, height: 25, borderRadius: RADIUS.round, backgroundColor: colors.switchThumb },
  thumbOn: { backgroundColor: colors.onAccent },
}));
