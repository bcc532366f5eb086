import { withFields } from '../../stores/builder/formTree';
import { useDefinition } from '../../stores/builder/useEditor';
import { directionOf, languageName } from '../../utils/languages';
import TextField from '../TextField';

/** One input for each form language. `onChange` gets all the texts, and the language typed in. */
export default function Translations({ name, texts, onChange, ...props }) {
  return useDefinition('languages').map((language) => (
    <TextField
      key={language}
      label={`${name} (${languageName(language)})`}
      placeholder={props.hideLabel && languageName(language)}
      dir={directionOf(language)}
      value={texts?.[language] ?? ''}
      onChangeText={(text) => onChange(withFields(texts, { [language]: text }), language)}
      {...props}
    />
  ));
}
