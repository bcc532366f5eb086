import { StyleSheet, View } from 'react-native';
import { useFill } from '../../stores/fill/context';
import { progressAt } from '../../stores/fill/pages';
import { useTranslator } from '../../stores/settings';
import { BAR_TEXT_SCALE, shared, space } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';
import { useSettled } from './useSettled';
import { trailOf } from './wording';

function SavedMark() {
  const { edits, isUnsaved, saveError } = useFill('edits', 'isUnsaved', 'saveError');
  const { t } = useTranslator();
  // The mark waits for a pause in typing, or it would flicker at every key.
  const isSaved = useSettled(edits) && !isUnsaved;
  if (saveError) return null;
  return (
    <View style={styles.saved}>
      {isSaved && <Icon name="checkmark-circle" size={16} color="success" />}
      <Text
        variant="small"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        color={isSaved ? 'success' : 'muted'}
      >
        {isSaved ? t('fill.saved') : t('fill.saving')}
      </Text>
    </View>
  );
}

function Trail() {
  const { interview, page } = useFill('page', 'revision');
  const trail = trailOf(interview, page.step.containers, page.scope);
  return trail ? <Text variant="label">{trail}</Text> : null;
}

/** Above each page: how far the interview is, whether it is saved, and what part this is. */
export default function PageStatus({ isPreview }) {
  const { pages, page, isStored } = useFill('pages', 'page', 'isStored');
  const { t } = useTranslator();
  const { passed, total } = progressAt(pages, page);
  const place = page.size > 1 ? `${passed + 1}–${passed + page.size}` : passed + 1;
  return (
    <View>
      <View style={shared.row}>
        <Text
          variant="small"
          color="muted"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={shared.fill}
        >
          {page.size ? t('fill.place', { place, total }) : ' '}
        </Text>
        {isStored && !isPreview && <SavedMark />}
      </View>
      <Trail />
    </View>
  );
}

const styles = StyleSheet.create({
  saved: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
