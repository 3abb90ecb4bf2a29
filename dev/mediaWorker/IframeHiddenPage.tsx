import { type ReactElement, useEffect, useRef } from 'react';

import type { HiddenPageProps } from '@/lib/platform';

/** The object that react-native-webview gives its page. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

/** The sandbox gives the page its own process, as a web view does, so it never blocks the app. */
export function IframeHiddenPage({ html, onConnect, onMessage }: HiddenPageProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    const pageWindow = iframeRef.current?.contentWindow;
    function handleMessage({ source, data }: MessageEvent<string>): void {
      if (source === pageWindow) {
        onMessage(data);
      }
    }
    onConnect((message) => pageWindow?.postMessage(message, '*'));
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onConnect, onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title="Media worker"
      sandbox="allow-scripts"
      srcDoc={BRIDGE_SCRIPT + html}
      hidden
    />
  );
}
