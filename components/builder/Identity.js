import { StyleSheet, View } from 'react-native';
import { QUESTION_TYPES } from '../../questions/registry';
import { selectedIn } from '../../stores/builder/editor';
import { changeOfKind } from '../../stores/builder/kinds';
import { useEditor, useEditorState, useSelected } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import Select from '../Select';
import CodeInput from './CodeInput';
import { CONTAINER_KINDS, kindOptions } from './names';

/** The key and the type of the selected node. */
export default function Identity({ kind }) {
  const { t } = useTranslator();
  const editor = useEditor();
  const key = useSelected('key');
  const badKey = useEditorState((state) => state.badKey);
  const kinds = CONTAINER_KINDS.includes(kind) ? CONTAINER_KINDS : Object.keys(QUESTION_TYPES);
  return (
    <View style={[shared.wrap, styles.pair]}>
      <CodeInput
        label={t('builder.fields.key')}
        error={badKey && t(`errors.${badKey.fault}`)}
        value={badKey?.text ?? key}
        onChangeText={editor.rename}
        style={styles.half}
      />
      <Select
        label={t('builder.fields.type')}
        value={kind}
        options={kindOptions(t, kinds)}
        onChange={(next) => editor.set(changeOfKind(selectedIn(editor.store.getState()), next))}
        style={styles.half}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
