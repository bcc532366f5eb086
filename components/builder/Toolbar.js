import { StyleSheet, View } from 'react-native';
import { useEditor, useEditorState } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space } from '../../theme';
import Button from '../Button';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import { useIsWide } from '../useIsWide';

const SAVE_ICONS = {
  nowhere: 'ellipsis-horizontal',
  device: 'save-outline',
  server: 'cloud-done-outline',
};

function SaveState({ style }) {
  const { t } = useTranslator();
  const place = useEditorState(({ saving }) => saving.place);
  const isStuck = useEditorState(({ saving }) => Boolean(saving.error ?? saving.conflict));
  const color = place === 'server' ? 'success' : 'muted';
  return (
    <View style={[shared.row, style]}>
      <Icon name={SAVE_ICONS[place]} size={18} color={color} />
      <Text variant="small" color={color} style={shared.shrink}>
        {t(`builder.saved.${place === 'nowhere' && isStuck ? 'failed' : place}`)}
      </Text>
    </View>
  );
}

export default function Toolbar({ publishing, onPreview }) {
  const { t } = useTranslator();
  const editor = useEditor();
  const wide = useIsWide();
  const canUndo = useEditorState(({ past }) => past.length > 0);
  const canRedo = useEditorState(({ future }) => future.length > 0);
  return (
    <View style={styles.bar}>
      <View style={[shared.wrap, !wide && styles.tight]}>
        <IconButton
          icon="arrow-undo"
          label={t('builder.undo')}
          disabled={!canUndo}
          onPress={editor.undo}
        />
        <IconButton
          icon="arrow-redo"
          label={t('builder.redo')}
          disabled={!canRedo}
          onPress={editor.redo}
        />
        <View style={shared.fill}>{wide && <SaveState />}</View>
        {wide ? (
          <Button
            variant="secondary"
            icon="eye-outline"
            title={t('builder.preview')}
            onPress={onPreview}
          />
        ) : (
          <IconButton icon="eye-outline" label={t('builder.preview')} onPress={onPreview} />
        )}
        <Button
          icon={wide && 'paper-plane-outline'}
          title={t('publish.action')}
          busy={publishing.busy}
          onPress={publishing.run}
        />
      </View>
      {!wide && <SaveState style={styles.below} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { padding: space.sm, borderBottomWidth: 1, borderBottomColor: colors.line },
  tight: { gap: space.xs },
  below: { paddingHorizontal: space.sm },
});
