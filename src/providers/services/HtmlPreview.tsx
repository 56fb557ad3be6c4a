import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from './types';

// WebView hands a URL outside the whitelist to the system browser instead of blocking it.
const ALL_ORIGINS = ['*'];

export function HtmlPreview({ html, accessibilityLabel, onLoad }: HtmlPreviewProps) {
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      onLoad={onLoad}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      setBuiltInZoomControls
      setDisplayZoomControls={false}
      textZoom={100}
    />
  );
}
