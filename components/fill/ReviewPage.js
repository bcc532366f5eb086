import { StyleSheet, View } from 'react-native';
import { TYPES } from '../../functions/engine/index.js';
import { useFill } from '../../stores/fill/context';
import { shownItems } from '../../stores/fill/pages';
import { useTranslator } from '../../stores/settings';
import { colors, space } from '../../theme';
import InBatches from '../answers/InBatches';
import Card from '../Card';
import IconButton from '../IconButton';
import Notice from '../Notice';
import Text from '../Text';
import AnswerRow from './AnswerRow';
import { errorText, labelAt, nameAt, trailOf } from './wording';

/** The last page: a link to each error, then every answer. */
export default function ReviewPage() {
  const { interview, pages, itemAt, goTo, ...form } = useFill('pages', 'language', 'revision');
  const translator = useTranslator();
  const { t } = translator;
  const errors = interview.errors();
  const items = pages
    .flatMap((page) => shownItems(interview, page))
    .filter(({ question }) => TYPES[question.type].holdsAnswer);
  const placeOf = (item) => (item ? trailOf(interview, item.containers, item.scope) : '');

  function renderError({ path, ...error }) {
    const item = itemAt(path);
    return (
      <Card key={path.join('/')} onPress={() => goTo(path)} style={styles.error}>
        {placeOf(item) ? (
          <Text variant="small" color="muted">
            {placeOf(item)}
          </Text>
        ) : null}
        <Text variant="strong" numberOfLines={3}>
          {nameAt(interview, path)}
        </Text>
        <Text color="danger">
          {errorText(error, { ...form, ...item, interview, path }, translator)}
        </Text>
      </Card>
    );
  }

  const renderAnswer = (item, index) => (
    <AnswerRow
      key={item.path.join('/')}
      heading={placeOf(item) !== placeOf(items[index - 1]) ? placeOf(item) : null}
      label={labelAt(interview, item.path)}
      question={item.question}
      value={interview.valueAt(item.path)}
      definition={form.definition}
      language={form.language}
      fillText={(texts) => interview.textAt(item.path, texts)}
      action={
        <IconButton
          icon="create-outline"
          label={t('fill.change', { name: nameAt(interview, item.path) })}
          onPress={() => goTo(item.path)}
          style={styles.change}
        />
      }
    />
  );

  return (
    <View style={styles.page}>
      <Text variant="heading">{t('fill.review')}</Text>
      {errors.length ? (
        <Notice tone="danger" text={t('fill.notReady', { total: errors.length })} />
      ) : (
        <Notice tone="success" text={t('fill.ready')} />
      )}
      <InBatches items={errors} size={20} renderItem={renderError} />
      <InBatches items={items} renderItem={renderAnswer} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm },
  change: { marginEnd: -space.sm },
  error: { gap: 0, padding: space.md, borderColor: colors.danger },
});
