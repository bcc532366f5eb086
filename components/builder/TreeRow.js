import { memo } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { kindOf } from '../../functions/contract/formOutline.js';
import { useDefinition, useEditor, useEditorState } from '../../stores/builder/useEditor';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space, TOUCH_TARGET } from '../../theme';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import { iconOfKind, labelIn, nameOfKind } from './names';
import { indentOf } from './treeDrag';

const STEP_KEYS = { ArrowUp: -1, ArrowDown: 1 };

function Handle({ nodeKey }) {
  const { t } = useTranslator();
  const editor = useEditor();

  function stepOnArrow(event) {
    if (!STEP_KEYS[event.key]) return;
    event.preventDefault();
    editor.step(nodeKey, STEP_KEYS[event.key]);
  }

  return (
    <View
      role="button"
      aria-label={t('builder.handle', { key: nodeKey })}
      onKeyDown={stepOnArrow}
      style={styles.handle}
    >
      <Icon name="reorder-two" color="muted" />
    </View>
  );
}

export default memo(function TreeRow({ node, depth, height, isCollapsed, hasProblem }) {
  const { t } = useTranslator();
  const editor = useEditor();
  const { key, children } = node;
  const isSelected = useEditorState(({ selected }) => selected === key);
  const label = labelIn({ languages: useDefinition('languages') }, node);
  const kindName = nameOfKind(t, kindOf(node));
  const marks = [
    node.required && t('builder.fields.required'),
    node.relevant && t('builder.conditional'),
  ];

  return (
    <View style={[styles.row, { height }, isSelected && styles.selected]}>
      <Handle nodeKey={key} />
      <Pressable
        role="button"
        aria-label={`${key}: ${label || kindName}`}
        aria-current={isSelected}
        onPress={() => editor.select(key)}
        style={({ pressed }) => [
          shared.fill,
          shared.row,
          { paddingStart: indentOf(depth), paddingEnd: space.xs },
          pressed && shared.pressed,
        ]}
      >
        <Icon name={iconOfKind(kindOf(node))} />
        <View style={shared.fill}>
          <Text variant={children ? 'strong' : 'body'} numberOfLines={1}>
            {label || kindName}
          </Text>
          <Text variant="small" color="muted" numberOfLines={1}>
            {[key, ...marks].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {hasProblem && <Icon name="alert-circle" color="danger" />}
      </Pressable>
      {children?.length > 0 && (
        <IconButton
          icon={isCollapsed ? 'chevron-down' : 'chevron-up'}
          label={t('builder.contents', { key })}
          aria-expanded={!isCollapsed}
          onPress={() => editor.toggle(key)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.line },
  selected: { backgroundColor: colors.accentSoft },
  handle: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    ...Platform.select({ web: { cursor: 'grab', touchAction: 'none' } }),
  },
});
