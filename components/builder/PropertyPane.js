import { StyleSheet, View } from 'react-native';
import { kindOf } from '../../functions/contract/formOutline.js';
import { selectedIn } from '../../stores/builder/editor';
import { useEditorState } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space, TOUCH_TARGET } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import AsideWhileTyping from './AsideWhileTyping';
import FormSettings from './FormSettings';
import { iconOfKind, nameOfKind } from './names';
import NodeActions from './NodeActions';
import NodeFields from './NodeFields';
import Pane from './Pane';

/** Everything about the selected node, or about the form when none is selected. */
export default function PropertyPane() {
  const { t } = useTranslator();
  const kind = useEditorState((state) => kindOf(selectedIn(state)));
  const visit = useEditorState((state) => state.visit);
  return (
    <>
      <AsideWhileTyping>
        <View style={[shared.row, styles.bar]}>
          <Icon name={kind ? iconOfKind(kind) : 'options-outline'} />
          <Text variant="strong" numberOfLines={2} style={shared.fill}>
            {kind ? nameOfKind(t, kind) : t('builder.formSettings')}
          </Text>
          {kind && <NodeActions />}
        </View>
      </AsideWhileTyping>
      <Pane key={visit}>{kind ? <NodeFields kind={kind} /> : <FormSettings />}</Pane>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET + 2 * space.sm + 1,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
});
