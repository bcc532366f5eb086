import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useDirection, useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import Direction from '../Direction';

/** Mirrors the whole app for a right-to-left language, with no restart. */
export default function InterfaceDirection({ children }) {
  const { language } = useTranslator();
  const direction = useDirection();

  // Dialogs are drawn outside this view, and take their direction from the page.
  useEffect(() => {
    if (Platform.OS === 'web')
      Object.assign(document.documentElement, { lang: language, dir: direction });
  }, [language, direction]);

  return (
    <Direction direction={direction} style={shared.fill}>
      {children}
    </Direction>
  );
}
