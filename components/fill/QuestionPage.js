import { Fragment, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFill } from '../../stores/fill/context';
import { shownItems } from '../../stores/fill/pages';
import { space } from '../../theme';
import { useGradualCount } from '../answers/useGradualCount';
import Text from '../Text';
import QuestionCard from './QuestionCard';
import { labelAt, trailOf } from './wording';

// A long page draws one screenful at once, and the rest in batches as it is scrolled.
const SCREENFUL = 4;
const BATCH = 30;

const factsAt = (interview, path) => ({
  path,
  label: labelAt(interview, path),
  hint: interview.textAt(path, 'hint'),
  guidance: interview.textAt(path, 'guidance_hint'),
  required: interview.isRequired(path),
  readOnly: interview.isReadOnly(path),
  error: interview.errorAt(path),
  // A choice may quote an answer on the same page.
  choiceLabels: interview
    .choicesAt(path)
    .slice(0, BATCH)
    .map(({ label }) => interview.textAt(path, label)),
});

export default function QuestionPage({ reveal, endsReached }) {
  const { interview, page, refusals } = useFill('page', 'refusals', 'revision');

  // The first error at the last refusal of Next is drawn at once, however far down it is.
  const [refused, setRefused] = useState({ count: 0, at: -1, furthest: 0 });
  if (refused.count !== refusals) {
    const at = shownItems(interview, page).findIndex(({ path }) => interview.errorAt(path));
    setRefused({ count: refusals, at, furthest: Math.max(at, refused.furthest) });
  }
  // A batch must overflow even a very tall screen, or there would be nothing to scroll.
  const batch = Math.max(BATCH, Math.ceil(useWindowDimensions().height / space.xl));
  const wanted = Math.min(batch * (endsReached + 1), page.step.items.length);
  const items = shownItems(interview, page, refused.furthest + useGradualCount(wanted, SCREENFUL));

  const groupOf = (item) =>
    item ? trailOf(interview, item.containers, page.scope, page.step.containers.length) : '';

  return (
    <View style={styles.page}>
      {items.map((item, index) => {
        const { question, path, containers } = item;
        const group = containers !== items[index - 1]?.containers && groupOf(item);
        return (
          <Fragment key={question.key}>
            {group ? <Text variant="heading">{group}</Text> : null}
            <QuestionCard
              question={question}
              facts={factsAt(interview, path)}
              raw={interview.rawAt(path)}
              value={interview.valueAt(path)}
              choices={interview.choicesAt(path)}
              isAlone={page.step.items.length === 1}
              isChecked={refusals > 0}
              revealCount={index === refused.at ? refusals : 0}
              reveal={reveal}
            />
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ page: { gap: space.xl } });
