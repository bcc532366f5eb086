import { Pressable, StyleSheet, View } from 'react-native';
import { useTranslator } from '../../../stores/settings';
import { RADIUS, shared, TOUCH_TARGET } from '../../../theme';
import Checkbox from '../../Checkbox';
import Icon from '../../Icon';
import Text from '../../Text';

/** A checkbox of the grid and, once ticked, its target. `scope()` says whom and what it is for. */
export default function Tick({ label, checked, target, disabled, scope, onChange, onTarget }) {
  const { t } = useTranslator();
  return (
    <View style={styles.tick}>
      <Checkbox
        hideLabel
        label={label}
        checked={checked}
        disabled={disabled}
        onChange={(active) => onChange({ ...scope(), active })}
      />
      {checked ? (
        <Pressable
          role="button"
          aria-label={t('team.grid.targetOf', { label, target: target ?? t('team.grid.none') })}
          onPress={() => onTarget({ label, target, scope: scope({ onlyTicked: true }) })}
          style={({ pressed }) => [styles.target, pressed && shared.pressed]}
        >
          {target ? (
            <Text variant="label" color="link">
              {target}
            </Text>
          ) : (
            <Icon name="flag-outline" size={16} color="muted" />
          )}
        </Pressable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: { flexDirection: 'row' },
  target: { minWidth: TOUCH_TARGET, justifyContent: 'center', borderRadius: RADIUS },
});
