import { startTransition, useCallback, useMemo, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { labelOf } from '../../questions/choices';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space, TOUCH_TARGET, typography } from '../../theme';
import { directionOf } from '../../utils/languages';
import Button from '../Button';
import Icon from '../Icon';
import { rowsSpacedBy } from '../rowsSpacedBy';
import Text from '../Text';
import { useCoveredEdges } from '../useCoveredEdges';
import { useChoiceMatches } from './useChoiceMatches';

const SPACED = rowsSpacedBy(space.sm);
const SearchIcon = () => <Icon name="search" />;

/** A field that opens a list of any length over the whole screen, with a search above it. */
export default function ChoiceSearch({ multiple, chosen, renderChoice, ...props }) {
  const { choices, label, language, invalid } = props;
  const { t, formatNumber } = useTranslator();
  const { top, bottom } = useCoveredEdges();
  const [isOpen, setOpen] = useState(false);
  const [query, setQuery] = useState('');
  const { matches, showMore } = useChoiceMatches(props, isOpen, query);
  // A row is keyed by its choice, so that new results cannot change it under a finger.
  const items = useMemo(() => matches.map((value) => ({ value })), [matches]);

  const Done = useCallback(
    () => (
      <Button
        variant="link"
        title={t('common.done')}
        onPress={() => setOpen(false)}
        style={styles.done}
      />
    ),
    [t, setOpen],
  );

  const summary =
    !multiple && chosen.length
      ? labelOf(chosen[0], props)
      : t('answers.chooseFrom', { total: formatNumber(choices.length) });
  const afterChoosing = multiple ? undefined : () => setOpen(false);

  return (
    <DropDownPicker
      listMode="MODAL"
      dropDownDirection="BOTTOM"
      searchable
      disableLocalSearch
      open={isOpen}
      setOpen={setOpen}
      onOpen={() => setQuery('')}
      onChangeSearchText={(text) => startTransition(() => setQuery(text))}
      items={items}
      placeholder={summary}
      props={{
        accessibilityRole: 'button',
        'aria-label': `${label}: ${summary}`,
        'aria-expanded': isOpen,
        tabIndex: 0,
      }}
      modalProps={{ 'aria-label': label, supportedOrientations: ['portrait', 'landscape'] }}
      searchTextInputProps={{
        'aria-label': t('common.search'),
        placeholder: t('common.search'),
        placeholderTextColor: colors.muted,
        autoFocus: choices.length > matches.length,
        autoComplete: 'off',
        autoCorrect: false,
        style: [shared.input, styles.search],
      }}
      flatListProps={{
        role: multiple ? 'group' : 'radiogroup',
        'aria-label': label,
        dir: directionOf(language),
        keyboardShouldPersistTaps: 'handled',
        automaticallyAdjustKeyboardInsets: true,
        windowSize: 3,
        // The picker's own separator is new at every key, which would draw the whole list again.
        ...SPACED,
        contentContainerStyle: [shared.column, styles.list],
        ListHeaderComponent: (
          <Text variant="label" numberOfLines={2}>
            {label}
          </Text>
        ),
        ListEmptyComponent: <Text color="muted">{t('answers.noMatches')}</Text>,
        renderItem: ({ item }) => renderChoice(choices[item.value], item.value, afterChoosing),
        onEndReached: showMore,
        onEndReachedThreshold: 1,
      }}
      ArrowDownIconComponent={SearchIcon}
      ArrowUpIconComponent={SearchIcon}
      CloseIconComponent={Done}
      closeIconContainerStyle={styles.aroundDone}
      style={[shared.input, invalid && shared.invalid]}
      textStyle={[typography.body, styles.text]}
      searchContainerStyle={styles.bar}
      modalContentContainerStyle={[styles.sheet, { paddingTop: top, paddingBottom: bottom }]}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text },
  sheet: { flex: 1, backgroundColor: colors.ground },
  bar: { padding: space.sm, borderBottomColor: colors.line, backgroundColor: colors.card },
  search: { flex: 1, minWidth: 0 },
  // The picker wraps our button in its own, which has no role. Hidden, that one takes no focus.
  aroundDone: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
  done: { minWidth: TOUCH_TARGET, ...Platform.select({ web: { visibility: 'visible' } }) },
  list: { padding: space.sm },
});
