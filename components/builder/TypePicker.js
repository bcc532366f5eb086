import { StyleSheet, View } from 'react-native';
import { QUESTION_TYPES } from '../../questions/registry';
import { useTranslator } from '../../stores/settings';
import Dialog from '../Dialog';
import OptionRow from '../surveys/OptionRow';
import Text from '../Text';
import { useIsWide } from '../useIsWide';
import { CONTAINER_KINDS, iconOfKind, nameOfKind } from './names';

const GROUPS = [
  ['builder.structure', CONTAINER_KINDS],
  ['builder.panes.tree', Object.keys(QUESTION_TYPES)],
];

export default function TypePicker({ onPick, onClose }) {
  const { t } = useTranslator();
  const width = useIsWide() ? '33.3%' : '100%';
  return (
    <Dialog title={t('builder.pickType')} width={960} onClose={onClose}>
      {GROUPS.map(([heading, kinds]) => (
        <View key={heading}>
          <Text variant="label" color="muted">
            {t(heading)}
          </Text>
          <View style={styles.grid}>
            {kinds.map((kind) => (
              <OptionRow
                key={kind}
                icon={iconOfKind(kind)}
                name={nameOfKind(t, kind)}
                description={t(`questionTypes.${kind}.description`)}
                onPress={() => onPick(kind)}
                style={{ width }}
              />
            ))}
          </View>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
