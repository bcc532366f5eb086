import { Platform, View } from 'react-native';

/** Lays its children out 'ltr' or 'rtl', whatever is around it. */
export default function Direction({ direction, style, ...props }) {
  return (
    <View dir={direction} style={[style, Platform.OS !== 'web' && { direction }]} {...props} />
  );
}
