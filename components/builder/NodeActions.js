import { StyleSheet, View } from 'react-native';
import { brokenByRemoving } from '../../stores/builder/formTree';
import { useEditor, useSelected } from '../../stores/builder/useEditor';
import { confirm } from '../../stores/feedback';
import { useTranslator } from '../../stores/settings';
import IconButton from '../IconButton';
import { nameOfField } from './names';

/** Move, duplicate and delete, for the selected node. */
export default function NodeActions() {
  const { t } = useTranslator();
  const editor = useEditor();
  const key = useSelected('key');

  async function remove() {
    const broken = brokenByRemoving(editor.store.getState().draft.definition, key).map(
      (use) => `• ${use.key ?? t('builder.wholeForm')} · ${nameOfField(t, use.field)}`,
    );
    const question = {
      title: t('builder.deleteTitle', { key }),
      body: [t('builder.deleteBody'), ...new Set(broken)].join('\n'),
      action: t('common.delete'),
      danger: true,
    };
    if (broken.length === 0 || (await confirm(question))) editor.remove(key);
  }

  return (
    <View style={styles.actions}>
      <IconButton
        icon="arrow-up"
        label={t('builder.moveUp')}
        onPress={() => editor.step(key, -1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('builder.moveDown')}
        onPress={() => editor.step(key, 1)}
      />
      <IconButton
        icon="copy-outline"
        label={t('builder.duplicate')}
        onPress={() => editor.duplicate(key)}
      />
      <IconButton icon="trash-outline" color="danger" label={t('common.delete')} onPress={remove} />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row' } });
