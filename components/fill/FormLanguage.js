import { directionOf, languageCode } from '../../utils/languages';
import Direction from '../Direction';

/** Lays its children out in the direction of a form's language, whatever the interface's is. */
export default function FormLanguage({ language, ...props }) {
  return <Direction direction={directionOf(language)} lang={languageCode(language)} {...props} />;
}
