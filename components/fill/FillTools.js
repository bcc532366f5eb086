import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import IconButton from '../IconButton';

/** The buttons of the bar above an interview. That bar is outside its context. */
export default function FillTools({ store, onSaveDraft }) {
  const { t } = useTranslator();
  const { definition, openDialog } = store.getState();
  return (
    <View style={styles.tools}>
      {definition.languages.length > 1 && (
        <IconButton
          icon="language"
          label={t('fill.language')}
          onPress={() => openDialog('language')}
        />
      )}
      <IconButton icon="list" label={t('fill.sections')} onPress={() => openDialog('sections')} />
      {onSaveDraft && (
        <IconButton icon="save-outline" label={t('fill.saveDraft')} onPress={onSaveDraft} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row' } });
