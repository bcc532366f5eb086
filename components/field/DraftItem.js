import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { confirm, reportError } from '../../stores/feedback';
import { useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import Card from '../Card';
import IconButton from '../IconButton';
import CardButton from './CardButton';
import RecordName from './RecordName';

function DraftItem({ draft }) {
  const { t, formatMoment } = useTranslator();
  const navigation = useNavigation();
  const workspace = useField((state) => state.workspace);

  const resume = () =>
    navigation.navigate('FormFill', { surveyId: draft.survey_id, draftId: draft.id });

  async function remove() {
    const question = { title: t('drafts.delete'), body: t('drafts.deleteBody') };
    if (await confirm({ ...question, action: t('common.delete'), danger: true }))
      await workspace.drafts.remove(draft.id).catch(reportError);
  }

  return (
    <Card role="article" style={shared.row}>
      <CardButton onPress={resume} end={false} style={shared.fill}>
        <RecordName
          record={draft}
          detail={t('drafts.savedAt', { time: formatMoment(draft.updated_at) })}
        />
      </CardButton>
      <IconButton icon="trash-outline" label={t('drafts.delete')} onPress={remove} />
    </Card>
  );
}

// The list stays mounted under an open interview, whose every keystroke changes one draft.
export default memo(DraftItem);
