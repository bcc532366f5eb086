import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QUESTION_TYPES } from '../../questions/registry';
import { useFill } from '../../stores/fill/context';
import { useTranslator } from '../../stores/settings';
import { fonts, space } from '../../theme';
import { plainText } from '../../utils/markdown';
import Badge from '../Badge';
import Button from '../Button';
import Notice from '../Notice';
import Text from '../Text';
import RichText from './RichText';
import { useSettled } from './useSettled';
import { errorText } from './wording';

function Guidance({ parts }) {
  const { t } = useTranslator();
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      <Button
        variant="link"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        title={t('fill.guidance')}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.guidance}
      />
      {isOpen && <RichText parts={parts} color="muted" />}
    </View>
  );
}

/**
 * One question: its texts, its control and its error. `isChecked` means that Next was refused, and
 * each change of `revealCount` scrolls the error into sight.
 */
function QuestionCard({ question, facts, isAlone, isChecked, revealCount, reveal, ...answer }) {
  const { path, label, hint, guidance, required, readOnly, error } = facts;
  const fill = useFill('language');
  const translator = useTranslator();
  const { t } = translator;
  const { Answer, isInvalidUntilWhole } = QUESTION_TYPES[question.type];
  const [fillText] = useState(() => (texts) => fill.interview.textAt(path, texts));

  // An error waits for a pause in typing, and one about an unfinished answer waits for Next.
  const isResting = useSettled(answer.raw);
  const isUnfinished = error?.code === 'required' || (isInvalidUntilWhole && answer.value === null);
  const shownError = isChecked || (isResting && !isUnfinished) ? error : null;

  const notice = useRef(null);
  useEffect(() => {
    if (revealCount) reveal(notice.current);
  }, [reveal, revealCount]);

  return (
    <View style={styles.card}>
      <RichText
        parts={label}
        variant={Answer ? 'heading' : 'body'}
        style={styles.label}
        aria-live={isAlone ? 'polite' : undefined}
      >
        {required && !readOnly && (
          <Text aria-hidden variant="strong" color="danger">
            {'\u00A0*'}
          </Text>
        )}
      </RichText>
      <RichText parts={hint} color="muted" />
      {guidance.length > 0 && <Guidance parts={guidance} />}
      {Answer && (
        <Answer
          {...answer}
          question={question}
          label={plainText(label)}
          definition={fill.definition}
          language={fill.language}
          languages={fill.definition.languages}
          fillText={fillText}
          invalid={Boolean(shownError)}
          invalidCell={shownError?.cell}
          readOnly={readOnly}
          autoFocus={isAlone}
          onChange={(raw) => fill.answer(path, raw)}
          onPending={fill.awaitAnswer}
          onSubmit={isAlone ? fill.next : undefined}
        />
      )}
      {!Answer && answer.value !== null && <Text variant="strong">{String(answer.value)}</Text>}
      {Answer && readOnly && <Badge icon="lock-closed" text={t('fill.readOnly')} />}
      {shownError && (
        <View ref={notice} collapsable={false}>
          <Notice
            tone="danger"
            text={errorText(shownError, { ...fill, question, path }, translator)}
          />
        </View>
      )}
    </View>
  );
}

// A page reads `facts` afresh at every keystroke, and only the questions that changed are drawn.
const isUnchanged = ({ facts, ...last }, next) =>
  Object.keys(last).every((name) => last[name] === next[name]) &&
  JSON.stringify(facts) === JSON.stringify(next.facts);

export default memo(QuestionCard, isUnchanged);

const styles = StyleSheet.create({
  card: { gap: space.sm },
  // Regular, so that the author's bold stands out.
  label: fonts.regular,
  guidance: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
