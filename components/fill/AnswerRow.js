import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { QUESTION_TYPES } from '../../questions/registry';
import { useTranslator } from '../../stores/settings';
import { shared, space } from '../../theme';
import { plainText } from '../../utils/markdown';
import Card from '../Card';
import Text from '../Text';
import RichText from './RichText';

/** A question's `label` and answer, read-only. A `heading`, even an empty one, begins a new part. */
export default function AnswerRow({ heading, label, action, ...answer }) {
  const { t } = useTranslator();
  const { Value } = QUESTION_TYPES[answer.question.type];
  // The server never refuses an interview for its answers, so one may not fit its type.
  const asStored = () => <Text selectable>{JSON.stringify(answer.value)}</Text>;
  return (
    <>
      {heading ? (
        <Text variant="strong" role="heading" aria-level={3} style={styles.heading}>
          {heading}
        </Text>
      ) : null}
      <Card
        role="article"
        aria-label={plainText(label)}
        style={[styles.row, heading === '' && styles.apart]}
      >
        <View style={[shared.fill, styles.answer]}>
          <RichText variant="small" color="muted" parts={label} />
          {answer.value === null ? (
            <Text color="muted">{t('fill.noAnswer')}</Text>
          ) : (
            <ErrorBoundary fallbackRender={asStored} resetKeys={[answer.value]}>
              <Value {...answer} />
            </ErrorBoundary>
          )}
        </View>
        {action}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm },
  apart: { marginTop: space.lg },
  row: { flexDirection: 'row', gap: 0, padding: space.md },
  answer: { gap: 2 },
});
