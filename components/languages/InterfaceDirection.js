import { useEffect } from 'react';
import { Platform, View } from 'react-native';
import { useDirection, useTranslator } from '../../stores/settings';
import { shared } from '../../theme';

/** Mirrors the whole app for a right-to-left language, with no restart. */
export default function InterfaceDirection({ children }) {
  const { language } = useTranslator();
  const direction = useDirection();
  const isWeb = Platform.OS === 'web';

  // Dialogs are drawn outside this view, and take their direction from the page.
  useEffect(() => {
    if (isWeb) Object.assign(document.documentElement, { lang: language, dir: direction });
  }, [isWeb, language, direction]);

  return (
    <View dir={direction} style={[shared.fill, !isWeb && { direction }]}>
      {children}
    </View>
  );
}
