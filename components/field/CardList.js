import { FlatList, StyleSheet } from 'react-native';
import { shared, space } from '../../theme';
import Screen from '../Screen';

/** A screen of cards that draws only those near the view. It takes FlatList's props. */
export default function CardList(props) {
  return (
    <Screen wide scroll={false} padded={false}>
      <FlatList
        windowSize={7}
        contentContainerStyle={[shared.column, styles.content]}
        ListHeaderComponentStyle={shared.stack}
        ListFooterComponentStyle={shared.stack}
        {...props}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: space.md, padding: space.lg } });
