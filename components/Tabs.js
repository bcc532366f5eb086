import { useRef } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useDirection } from '../stores/settings';
import { colors, shared, space, TOUCH_TARGET } from '../theme';
import Text from './Text';

/** A row of `tabs`, each `{ value, label }`, that scrolls when it is too long. */
export default function Tabs({ tabs, value, onChange }) {
  const scroller = useRef(null);
  const isRtl = useDirection() === 'rtl';
  // Platforms disagree on where a mirrored row's offsets start, so that one is left at its start.
  const bringIntoView = ({ nativeEvent: { layout } }) =>
    isRtl ||
    scroller.current?.scrollTo({ x: Math.max(layout.x - 2 * TOUCH_TARGET, 0), animated: false });

  return (
    <View style={styles.bar}>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.list}>
          {tabs.map((tab) => {
            const selected = tab.value === value;
            return (
              <Pressable
                key={tab.value}
                role="tab"
                aria-selected={selected}
                onLayout={selected ? bringIntoView : undefined}
                onPress={() => selected || onChange(tab.value)}
                style={({ pressed }) => [
                  styles.tab,
                  selected && styles.selected,
                  pressed && shared.pressed,
                ]}
              >
                <Text variant={selected ? 'strong' : 'body'} color={selected ? 'text' : 'muted'}>
                  {tab.label}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.line, backgroundColor: colors.card },
  list: { flexDirection: 'row' },
  tab: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.accent },
});
