import { memo } from 'react';
import { FlatList, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTranslator } from '../stores/settings';
import { colors, RADIUS, shared, space, TOUCH_TARGET } from '../theme';
import Icon from './Icon';
import Text from './Text';

const DEFAULT_WIDTH = 140;

const cellStyle = ({ width = DEFAULT_WIDTH, grow = 1 }) => [styles.cell, { width, flexGrow: grow }];

function Heading({ column, sort, onSort }) {
  const { t } = useTranslator();
  const title = column.header ?? (
    <Text variant="label" color="muted" numberOfLines={2} style={shared.shrink}>
      {column.title}
    </Text>
  );
  if (!column.sortable) return title;
  const sorted = sort.key === column.key;
  return (
    <Pressable
      role="button"
      aria-label={t('common.sortBy', { column: column.title })}
      onPress={() => onSort({ key: column.key, descending: sorted && !sort.descending })}
      style={({ pressed }) => [shared.row, styles.sorter, pressed && shared.pressed]}
    >
      {title}
      {sorted && <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={16} />}
    </Pressable>
  );
}

const Row = memo(function Row({ row, columns }) {
  return (
    <View role="row" style={styles.row}>
      {columns.map((column) => {
        const content = column.render(row);
        return (
          <View key={column.key} role="cell" style={cellStyle(column)}>
            {typeof content === 'object' ? content : <Text numberOfLines={2}>{content}</Text>}
          </View>
        );
      })}
    </View>
  );
});

/**
 * A table that draws only the rows in view, for a Screen with `scroll` off. A column is
 * `{ key, title, render(row), width?, grow?, sortable?, header? }`, and `sort` is
 * `{ key, descending }`. Other props go to the FlatList.
 */
export default function DataTable({ label, columns, rows, rowKey, sort, onSort, ...props }) {
  const minWidth = columns.reduce((sum, { width = DEFAULT_WIDTH }) => sum + width, 0);
  return (
    <ScrollView
      horizontal
      style={styles.frame}
      contentContainerStyle={[styles.content, { minWidth }]}
    >
      <View role="table" aria-label={label} style={shared.fill}>
        <View role="row" style={styles.row}>
          {columns.map((column) => (
            <View key={column.key} role="columnheader" style={cellStyle(column)}>
              <Heading column={column} sort={sort} onSort={onSort} />
            </View>
          ))}
        </View>
        <FlatList
          role="rowgroup"
          tabIndex={0}
          data={rows}
          keyExtractor={rowKey}
          renderItem={({ item }) => <Row row={item} columns={columns} />}
          initialNumToRender={16}
          windowSize={3}
          {...props}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS,
    backgroundColor: colors.card,
  },
  content: { flexGrow: 1 },
  row: {
    minHeight: TOUCH_TARGET + 1,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  cell: { justifyContent: 'center', paddingHorizontal: space.md },
  sorter: { minHeight: TOUCH_TARGET },
});
