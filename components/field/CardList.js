import { FlatList, StyleSheet } from 'react-native';
import { shared, space } from '../../theme';
import { rowsSpacedBy } from '../rowsSpacedBy';
import Screen from '../Screen';

const SPACED = rowsSpacedBy(space.md);

/** A screen of cards that draws only those near the view. It takes FlatList's props. */
export default function CardList(props) {
  return (
    <Screen wide scroll={false} padded={false}>
      <FlatList
        {...SPACED}
        windowSize={7}
        contentContainerStyle={[shared.column, styles.content]}
        {...props}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: space.lg } });
