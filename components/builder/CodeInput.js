import TextField from '../TextField';

/** A TextField for keys, values and expressions, which a phone's keyboard must not improve. */
export default function CodeInput(props) {
  return <TextField autoCapitalize="none" autoCorrect={false} spellCheck={false} {...props} />;
}
