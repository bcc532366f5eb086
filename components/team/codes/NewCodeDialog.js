import { useState } from 'react';
import { LIMITS } from '../../../functions/engine/limits.js';
import { useTranslator } from '../../../stores/settings';
import { createJoinCode } from '../../../stores/team/actions';
import { useAction } from '../../../stores/useAction';
import Button from '../../Button';
import Dialog from '../../Dialog';
import ErrorNotice from '../../ErrorNotice';
import Select from '../../Select';
import TextField from '../../TextField';
import SurveyChecklist from '../SurveyChecklist';

const DAYS = [1, 3, 7, LIMITS.joinCodeDays];

export default function NewCodeDialog({ surveys, onClose }) {
  const { t } = useTranslator();
  const [survey_ids, setSurveyIds] = useState([]);
  const [days, setDays] = useState(1);
  const [uses, setUses] = useState('100');
  const { run, busy, error } = useAction(async () => {
    await createJoinCode({ survey_ids, days, uses });
    onClose();
  });
  return (
    <Dialog
      title={t('team.codes.new')}
      onClose={onClose}
      actions={<Button title={t('team.codes.create')} busy={busy} onPress={run} />}
    >
      <SurveyChecklist surveys={surveys} value={survey_ids} onChange={setSurveyIds} />
      <Select
        label={t('team.codes.lasts')}
        options={DAYS.map((count) => ({ value: count, label: t('team.codes.days', { count }) }))}
        value={days}
        onChange={setDays}
      />
      <TextField
        label={t('team.codes.uses')}
        inputMode="numeric"
        value={uses}
        onChangeText={setUses}
        onSubmitEditing={run}
      />
      <ErrorNotice error={error} />
    </Dialog>
  );
}
