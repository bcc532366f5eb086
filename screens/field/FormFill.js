import { useCallback, useLayoutEffect } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import FieldFrame from '../../components/field/FieldFrame';
import FillTools from '../../components/fill/FillTools';
import FillView from '../../components/fill/FillView';
import Loading from '../../components/Loading';
import MediaScope from '../../components/media/MediaScope';
import { useField } from '../../stores/field';
import { openDraft } from '../../stores/fill/openDraft';
import { useDraftLifetime } from '../../stores/fill/useDraftLifetime';
import { useTranslator } from '../../stores/settings';
import { useLoad } from '../../stores/useLoad';

function Interview({ workspace, opened, navigation }) {
  const { store, draft } = opened;
  const { saveDraft, finalize } = useDraftLifetime(opened);
  const title = workspace.forms.get(draft.survey_id)?.title;

  useLayoutEffect(() => {
    const headerRight = () => <FillTools store={store} onSaveDraft={saveDraft} />;
    navigation.setOptions({ headerRight, ...(title && { title }) });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, title, store, saveDraft]);

  return (
    <MediaScope
      store={workspace.media}
      submissionId={draft.id}
      surveyId={draft.survey_id}
      baselineId={draft.entity_id}
    >
      <FillView store={store} onFinalize={finalize} />
    </MediaScope>
  );
}

function Draft({ route, navigation }) {
  const { surveyId, draftId, entityId } = route.params;
  const { t } = useTranslator();
  const workspace = useField((field) => field.workspace);
  const { data, loading, error, retry } = useLoad(
    useCallback(
      () => openDraft(workspace, { surveyId, draftId, entityId }),
      [workspace, surveyId, draftId, entityId],
    ),
  );

  if (loading) return <Loading />;
  if (data) return <Interview workspace={workspace} opened={data} navigation={navigation} />;
  const explanation = error
    ? { icon: 'alert-circle-outline', title: t('fill.cannotOpen') }
    : { icon: 'checkmark-done', title: t('fill.finalizedTitle'), body: t('fill.finalizedBody') };
  return (
    <EmptyState scroll {...explanation}>
      <ErrorNotice error={error} onRetry={retry} />
      <Button title={t('fill.toForms')} onPress={() => navigation.popTo('Home')} />
    </EmptyState>
  );
}

export default function FormFill(props) {
  return (
    <FieldFrame>
      <Draft {...props} />
    </FieldFrame>
  );
}
