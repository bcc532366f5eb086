import { useEffect, useMemo, useRef } from 'react';
import { WebView } from 'react-native-webview';

// Gives the page an origin, without which some WebViews refuse a blob worker. It is never fetched.
const PAGE_URL = 'https://map.invalid/';

const isThePage = ({ url }) => url === PAGE_URL || url === 'about:blank';

export default function MapFrame({ html, label, bridge }) {
  const view = useRef(null);
  const source = useMemo(() => ({ html, baseUrl: PAGE_URL }), [html]);
  useEffect(() => bridge.attach((text) => view.current?.postMessage(text)), [bridge]);
  return (
    <WebView
      ref={view}
      aria-label={label}
      source={source}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={isThePage}
      onMessage={({ nativeEvent }) => bridge.receive(nativeEvent.data)}
      onRenderProcessGone={bridge.lose}
      onContentProcessDidTerminate={bridge.lose}
      onError={bridge.lose}
      nestedScrollEnabled
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
    />
  );
}
