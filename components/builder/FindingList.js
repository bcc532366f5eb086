import { StyleSheet, View } from 'react-native';
import { useEditor, useEditorState } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { shared, space, tones } from '../../theme';
import Card from '../Card';
import Icon from '../Icon';
import Paged from '../surveys/Paged';
import Text from '../Text';
import { nameOfField } from './names';
import Part from './Part';
import { describeFinding } from './useFinding';

const LOOKS = { problems: { ...tones.danger, size: 20 }, warnings: { ...tones.warning, size: 3 } };

/** The draft's `problems` or `warnings`, each of which opens its question. */
export default function FindingList({ kind }) {
  const { t } = useTranslator();
  const editor = useEditor();
  const findings = useEditorState((state) => state.findings[kind]);
  const { icon, color, size } = LOOKS[kind];
  if (findings.length === 0) return null;
  return (
    <Part title={t(`builder.findings.${kind}`)} count={findings.length}>
      <Paged items={findings} size={size}>
        {({ key, field, ...finding }, index) => (
          <Card key={index} onPress={() => editor.select(key)} style={styles.finding}>
            <View style={shared.row}>
              <Icon name={icon} color={color} size={18} />
              <Text variant="label" color={color} style={shared.shrink}>
                {[key ?? t('builder.wholeForm'), field && nameOfField(t, field)]
                  .filter(Boolean)
                  .join(' · ')}
              </Text>
            </View>
            <Text variant="small">{describeFinding(t, finding)}</Text>
          </Card>
        )}
      </Paged>
    </Part>
  );
}

const styles = StyleSheet.create({ finding: { gap: 2, padding: space.md } });
