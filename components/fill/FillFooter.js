import { StyleSheet, View } from 'react-native';
import { useFill } from '../../stores/fill/context';
import { isRoster, pageBefore, pathOf, REVIEW } from '../../stores/fill/pages';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import { space } from '../../theme';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';
import FinalizeButton from './FinalizeButton';

function SaveFailure() {
  const { saveError, saveNow } = useFill('saveError');
  const { t, describeError } = useTranslator();
  if (!saveError) return null;
  return (
    <Notice tone="danger" text={t('fill.notSaved', { reason: describeError(saveError) })}>
      <Button variant="secondary" title={t('common.retry')} onPress={saveNow} />
    </Notice>
  );
}

export default function FillFooter({ onFinalize }) {
  const { interview, pages, page, back, next, addInstance, finish } = useFill('pages', 'page');
  const { t } = useTranslator();
  const finalizing = useAction(async () => {
    const answers = await finish();
    if (answers) await onFinalize(answers);
  });
  const canAdd = isRoster(page) && interview.canAdd(pathOf(page));
  const needsFirst = canAdd && interview.countAt(pathOf(page)) === 0;

  return (
    <>
      {page === REVIEW && finalizing.error ? (
        <ErrorNotice error={finalizing.error} />
      ) : (
        <SaveFailure />
      )}
      {canAdd && (
        <Button
          variant={needsFirst ? 'primary' : 'secondary'}
          icon="add"
          title={needsFirst ? t('fill.addFirst') : t('fill.addAnother')}
          onPress={() => addInstance(pathOf(page))}
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          title={t('common.back')}
          disabled={finalizing.busy || !pageBefore(pages, page)}
          onPress={back}
          style={styles.back}
        />
        {page === REVIEW ? (
          <FinalizeButton action={finalizing} style={styles.forward} />
        ) : (
          <Button
            variant={needsFirst ? 'secondary' : 'primary'}
            title={t('common.next')}
            onPress={next}
            style={styles.forward}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  back: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  forward: { flexGrow: 3, flexShrink: 1 },
});
