import { createContext, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, shared, space } from '../theme';
import { useCoveredEdges } from './useCoveredEdges';

// A preview is a screen within a screen, which is clear of the edges already.
const IsNested = createContext(false);

/**
 * A screen's body, clear of the keyboard and the system bars, with an optional `footer` that
 * stays in view. `wide` uses the whole width. Turn `scroll` off for a list or a map that scrolls
 * itself. Other props go to the ScrollView.
 */
export default function Screen({ wide, scroll = true, padded = true, footer, children, ...props }) {
  const isNested = useContext(IsNested);
  const { bottom, side } = useCoveredEdges();
  const content = [padded && styles.padded, !wide && shared.column];

  return (
    <View style={[shared.fill, !isNested && { paddingBottom: bottom, paddingHorizontal: side }]}>
      <IsNested value>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.grow, content]}
            {...props}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[shared.fill, content]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footer}>
            <View style={[styles.actions, !wide && shared.column]}>{footer}</View>
          </View>
        )}
      </IsNested>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  padded: { gap: space.md, padding: space.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
