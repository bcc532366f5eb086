import { FlatList, StyleSheet } from 'react-native';
import { useFill } from '../../stores/fill/context';
import { outlineOf, tally } from '../../stores/fill/outline';
import { useTranslator } from '../../stores/settings';
import { colors, shared, space } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import Dialog from '../Dialog';
import { rowsSpacedBy } from '../rowsSpacedBy';
import Text from '../Text';
import TallyBadge, { isComplete } from './TallyBadge';
import { nameAt } from './wording';

const SPACED = rowsSpacedBy(space.sm);
const DEEPEST_INDENT = 3;

export default function JumpList() {
  const { interview, pages, page, goTo, goToReview, closeDialog } = useFill('pages', 'page');
  const { t } = useTranslator();

  function renderEntry({ item: entry }) {
    const standing = tally(interview, entry.pages);
    const isCurrent = entry.pages.includes(page);
    const marginStart = Math.min(entry.depth, DEEPEST_INDENT) * space.md;
    return (
      <Card
        complete={isComplete(standing)}
        aria-current={isCurrent ? 'step' : undefined}
        onPress={() => goTo(entry.start)}
        style={[shared.wrap, styles.entry, isCurrent && styles.current, { marginStart }]}
      >
        <Text variant={isCurrent ? 'strong' : 'body'} numberOfLines={2} style={shared.shrink}>
          {nameAt(interview, entry.path)}
        </Text>
        <TallyBadge tally={standing} />
      </Card>
    );
  }

  return (
    <Dialog
      title={t('fill.sections')}
      scroll={false}
      onClose={closeDialog}
      actions={<Button variant="secondary" title={t('fill.toReview')} onPress={goToReview} />}
    >
      <FlatList
        {...SPACED}
        data={outlineOf(interview, pages)}
        renderItem={renderEntry}
        windowSize={5}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  entry: { justifyContent: 'space-between', gap: space.xs, padding: space.md },
  current: { backgroundColor: colors.accentSoft },
});
