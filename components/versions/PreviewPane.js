import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space } from '../../theme';
import { languageName } from '../../utils/languages';
import Button from '../Button';
import FormPreview from '../fill/FormPreview';
import Select from '../Select';
import { useIsWide } from '../useIsWide';

const PHONE_WIDTH = 360;

/** The real Form fill at a phone's width. Not a dialog, since a form opens dialogs of its own. */
export default function PreviewPane({ surveyId, definition, onClose }) {
  const { t } = useTranslator();
  const wide = useIsWide();
  const [language, setLanguage] = useState(definition.languages[0]);
  return (
    <View style={shared.fill}>
      <View style={[shared.row, styles.bar]}>
        <Button variant="link" icon="close" title={t('builder.closePreview')} onPress={onClose} />
        <Select
          hideLabel
          label={t('builder.previewLanguage')}
          value={language}
          options={definition.languages.map((value) => ({ value, label: languageName(value) }))}
          onChange={setLanguage}
          style={styles.language}
        />
      </View>
      <View style={[styles.phone, wide && styles.framed]}>
        <FormPreview definition={definition} surveyId={surveyId} language={language} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', padding: space.sm },
  language: { flexShrink: 1, width: 180 },
  phone: { flex: 1, width: '100%', maxWidth: PHONE_WIDTH, alignSelf: 'center' },
  framed: { marginBottom: space.lg, borderWidth: 1, borderColor: colors.outline },
});
