import { Pressable, StyleSheet, View } from 'react-native';
import { RADIUS, shared, space, TOUCH_TARGET } from '../../theme';
import Icon from '../Icon';

/** A line of a Card that can be pressed, for a card that holds more than one control. */
export default function CardButton({ onPress, end, style, children, ...props }) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [shared.row, styles.button, style, pressed && shared.pressed]}
      {...props}
    >
      <View style={shared.fill}>{children}</View>
      {end ?? <Icon name="chevron-forward" color="muted" />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    marginHorizontal: -space.sm,
    marginVertical: -space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: RADIUS,
  },
});
