import { StyleSheet, View } from 'react-native';
import { useFill } from '../../stores/fill/context';
import { REVIEW } from '../../stores/fill/pages';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import Button from '../Button';

/** The ways back to the overview of a page's repeat, and to a review that was left to fix it. */
export default function Shortcuts() {
  const { t } = useTranslator();
  const { page, hasReviewed, goTo, goToReview } = useFill('page', 'hasReviewed');
  if (page === REVIEW || (!page.scope.length && !hasReviewed)) return null;
  return (
    <View style={[shared.wrap, styles.shortcuts]}>
      {page.scope.length > 0 && (
        <Button
          variant="link"
          icon="albums-outline"
          title={t('fill.allEntries')}
          onPress={() => goTo(page.scope.slice(0, -1))}
        />
      )}
      {hasReviewed && (
        <Button
          variant="link"
          icon="flag-outline"
          title={t('fill.toReview')}
          onPress={goToReview}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ shortcuts: { marginTop: 'auto', justifyContent: 'center' } });
