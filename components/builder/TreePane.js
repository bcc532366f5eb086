import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space } from '../../theme';
import Button from '../Button';
import Tree from './Tree';
import TypePicker from './TypePicker';

export default function TreePane() {
  const { t } = useTranslator();
  const editor = useEditor();
  const [isPicking, setIsPicking] = useState(false);

  function add(kind) {
    setIsPicking(false);
    editor.add(kind);
  }

  return (
    <>
      <View style={[shared.wrap, styles.bar]}>
        <Button
          variant="secondary"
          icon="add"
          title={t('common.add')}
          onPress={() => setIsPicking(true)}
        />
        <Button
          variant="link"
          icon="options-outline"
          title={t('builder.formSettings')}
          onPress={() => editor.select(null)}
        />
      </View>
      <Tree />
      {isPicking && <TypePicker onPick={add} onClose={() => setIsPicking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    justifyContent: 'space-between',
    padding: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
});
