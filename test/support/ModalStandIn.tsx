import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, View } from 'react-native';

/** React Native's own Jest mock never calls onDismiss, which iOS does once a modal has closed. */
export default function ModalStandIn({ visible, onDismiss, children, ...props }) {
  const wasVisible = useRef(false);
  const reportDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) reportDismissal();
    wasVisible.current = visible;
  }, [visible]);

  return visible ? (
    <View testID="modal" {...props}>
      {children}
    </View>
  ) : null;
}
