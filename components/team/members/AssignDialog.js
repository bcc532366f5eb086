import { useState } from 'react';
import { useTranslator } from '../../../stores/settings';
import { readTarget } from '../../../stores/team/actions';
import SurveyChecklist from '../SurveyChecklist';
import TargetField from '../TargetField';
import PeopleDialog from './PeopleDialog';

export default function AssignDialog({ team, ...props }) {
  const { t } = useTranslator();
  const [survey_ids, setSurveyIds] = useState([]);
  const [target, setTarget] = useState('');
  const readInput = () => ({ survey_ids, active: true, target: readTarget(target) ?? undefined });
  return (
    <PeopleDialog {...props} readInput={readInput} disabled={!survey_ids.length}>
      <SurveyChecklist surveys={team.surveys} value={survey_ids} onChange={setSurveyIds} />
      <TargetField hint={t('team.members.targetHint')} value={target} onChangeText={setTarget} />
    </PeopleDialog>
  );
}
