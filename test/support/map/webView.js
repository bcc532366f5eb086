import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** Stands in for the WebView. What the app has posted to its page gathers in the prop `posted`. */
export function WebView({ ref, ...props }) {
  const [posted] = useState(() => new Set());
  useImperativeHandle(ref, () => ({ postMessage: (text) => posted.add(JSON.parse(text)) }));
  return <View testID="webview" posted={posted} {...props} />;
}
