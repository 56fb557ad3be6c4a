import type { HtmlPreviewProps } from '@/providers/services/types';

export function HtmlPreview({ html, accessibilityLabel, onLoad }: HtmlPreviewProps) {
  return (
    <iframe
      // A hidden iframe can stay blank after its srcdoc changes.
      key={html}
      title={accessibilityLabel}
      srcDoc={html}
      onLoad={onLoad}
      sandbox=""
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
    />
  );
}
