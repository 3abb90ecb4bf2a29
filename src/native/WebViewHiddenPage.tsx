import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HiddenPageProps } from '@/lib/platform';

/** WebCodecs needs a secure context. Nothing is requested from this origin. */
const BASE_URL = 'https://localhost';

export function WebViewHiddenPage({
  html,
  onConnect,
  onMessage,
  onTerminate,
}: HiddenPageProps): ReactElement {
  const webViewRef = useRef<WebView>(null);

  useEffect(() => {
    onConnect((message) => webViewRef.current?.postMessage(message));
  }, [onConnect]);

  return (
    <View style={styles.container} aria-hidden>
      <WebView
        ref={webViewRef}
        source={{ html, baseUrl: BASE_URL }}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={onTerminate}
        onContentProcessDidTerminate={onTerminate}
        onRenderProcessGone={onTerminate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The system suspends a web view that is detached or has no size.
  container: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
