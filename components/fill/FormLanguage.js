import { Platform, View } from 'react-native';
import { directionOf, languageCode } from '../../utils/languages';

/** Lays its children out in the direction of a form's language, whatever the interface's is. */
export default function FormLanguage({ language, style, ...props }) {
  const direction = directionOf(language);
  return Platform.OS === 'web' ? (
    <View dir={direction} lang={languageCode(language)} style={style} {...props} />
  ) : (
    <View style={[style, { direction }]} {...props} />
  );
}
