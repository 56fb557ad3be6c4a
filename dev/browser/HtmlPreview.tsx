import type { HtmlPreviewProps } from '@/providers/services/types';

export function HtmlPreview({ html, accessibilityLabel, onLoad }: HtmlPreviewProps) {
  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      onLoad={onLoad}
      sandbox=""
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
