import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { addChoiceImage } from '../../stores/builder/choiceImages';
import { useEditor } from '../../stores/builder/useEditor';
import { reportError } from '../../stores/feedback';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import { shared, TOUCH_TARGET } from '../../theme';
import IconButton from '../IconButton';
import ChoiceImage from '../media/ChoiceImage';

export default function ChoiceImageButton({ name, imageKey, onChange }) {
  const { t } = useTranslator();
  const editor = useEditor();
  // A toast, since the user may have moved on to another question by then.
  const { run, busy } = useAction(() => addChoiceImage(editor, onChange).catch(reportError));

  if (busy) return <ActivityIndicator aria-label={t('common.loading')} style={styles.image} />;
  if (!imageKey)
    return (
      <IconButton icon="image-outline" label={t('builder.addImage', { name })} onPress={run} />
    );
  return (
    <View style={shared.row}>
      <ChoiceImage imageKey={imageKey} style={styles.image} />
      <IconButton
        icon="trash-outline"
        label={t('builder.removeImage', { name })}
        onPress={() => onChange(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ image: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
