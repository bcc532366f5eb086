import { ScrollView, View } from 'react-native';
import { shared } from '../../theme';
import { useIsWide } from '../useIsWide';

/** On a phone it keeps to one line that scrolls, and leaves the height to the table below. */
export default function Toolbar({ children }) {
  if (useIsWide()) return <View style={shared.wrap}>{children}</View>;
  return (
    <View>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={shared.row}>
        {children}
      </ScrollView>
    </View>
  );
}
