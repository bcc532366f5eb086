import { StyleSheet, View } from 'react-native';
import { answerText } from '../../questions/answerText';
import { confirm } from '../../stores/feedback';
import { useFill } from '../../stores/fill/context';
import { tally } from '../../stores/fill/outline';
import { isRoster, pagesOfInstance, pathOf, shownItems } from '../../stores/fill/pages';
import { useTranslator } from '../../stores/settings';
import { shared, space } from '../../theme';
import InBatches from '../answers/InBatches';
import Card from '../Card';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Text from '../Text';
import RichText from './RichText';
import TallyBadge, { isComplete } from './TallyBadge';
import { labelAt } from './wording';

const BATCH = 20;

function Entry({ index }) {
  const { interview, definition, language, page, goTo, removeInstance } = useFill(
    'language',
    'page',
    'revision',
  );
  const translator = useTranslator();
  const { t } = translator;
  const path = [...pathOf(page), index];
  const pages = pagesOfInstance(interview, page, index);
  const standing = tally(interview, pages);
  const [first = t('fill.emptyEntry'), ...others] = pages
    .filter(({ scope }) => scope.length === path.length)
    .flatMap((inside) => shownItems(interview, inside))
    .map(({ question, path }) => ({
      question,
      value: interview.valueAt(path),
      fillText: (texts) => interview.textAt(path, texts),
    }))
    .filter(({ value }) => value !== null)
    .slice(0, 3)
    .map((answer) => answerText({ ...answer, definition, language }, translator));
  const name = `${index + 1}. ${first}`;

  async function remove() {
    const agreed = await confirm({
      title: t('fill.removeTitle'),
      body: t('fill.removeBody', { name }),
      action: t('common.remove'),
      danger: true,
    });
    if (agreed) await removeInstance(path);
  }

  return (
    <View style={shared.row}>
      <Card complete={isComplete(standing)} onPress={() => goTo(path)} style={styles.entry}>
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        {others.length > 0 && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {others.join(' · ')}
          </Text>
        )}
        {!isComplete(standing) && <TallyBadge tally={standing} />}
      </Card>
      {interview.canRemove(path) && (
        <IconButton icon="trash-outline" label={t('fill.removeEntry', { name })} onPress={remove} />
      )}
    </View>
  );
}

/** The overview of a repeat's instances. The footer has its "Add another". */
export default function RosterPage({ endsReached }) {
  const { interview, page, refusals } = useFill('page', 'refusals', 'revision');
  const { t } = useTranslator();
  const path = pathOf(page);
  const total = interview.countAt(path);
  const isFull = isRoster(page) && !interview.canAdd(path);
  return (
    <View style={styles.page}>
      <RichText variant="heading" parts={labelAt(interview, path)} />
      <RichText color="muted" parts={interview.textAt(path, 'hint')} />
      <Text color="muted">
        {total ? t(isFull ? 'fill.entriesFull' : 'fill.entries', { total }) : t('fill.noEntries')}
      </Text>
      {page.error && (
        <Notice tone="danger" text={t(`engine.${page.error.code}`, page.error.params)} />
      )}
      {refusals > 0 && !page.error && <Notice tone="danger" text={t('fill.finishEntries')} />}
      <InBatches
        size={BATCH * (endsReached + 1)}
        items={Array.from({ length: total }, (_, index) => index)}
        renderItem={(index) => <Entry key={index} index={index} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm },
  entry: { flex: 1, gap: 0, padding: space.md },
});
