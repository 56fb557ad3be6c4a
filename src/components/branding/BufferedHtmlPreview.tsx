import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HtmlPreviewProps } from '@/providers/services/types';
import { useServices } from '@/providers/ServicesProvider';

const BUFFER_INDEXES = [0, 1];

/**
 * A web view is blank while it reloads, so changed `html` loads in a hidden second one and the two
 * then swap. Fills its parent, and leaves every touch to it.
 */
export function BufferedHtmlPreview({
  html,
  accessibilityLabel,
}: Omit<HtmlPreviewProps, 'onLoad'>) {
  const { HtmlPreview } = useServices();
  const [front, setFront] = useState({ index: 0, html });

  return BUFFER_INDEXES.map((index) => {
    const isFront = index === front.index;
    return (
      <View key={index} aria-hidden={!isFront} style={[styles.buffer, !isFront && styles.hidden]}>
        <HtmlPreview
          html={isFront ? front.html : html}
          accessibilityLabel={accessibilityLabel}
          onLoad={() => {
            if (!isFront && html !== front.html) setFront({ index, html });
          }}
        />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  buffer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
