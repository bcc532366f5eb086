import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, shared, space } from '../theme';

/**
 * A screen's body, clear of the keyboard and the system bars, with an optional `footer` that
 * stays in view. `wide` uses the whole width. Turn `scroll` off for a list or a map that scrolls
 * itself. Other props go to the ScrollView.
 */
export default function Screen({ wide, scroll = true, padded = true, footer, children, ...props }) {
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const content = [padded && styles.padded, !wide && shared.column];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={shared.fill}
    >
      <SafeAreaView edges={['left', 'right', 'bottom']} style={shared.fill}>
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
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  padded: { gap: space.md, padding: space.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.card },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
