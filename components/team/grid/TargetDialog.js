import { useState } from 'react';
import { useTranslator } from '../../../stores/settings';
import { readTarget } from '../../../stores/team/actions';
import { useAction } from '../../../stores/useAction';
import Button from '../../Button';
import Dialog from '../../Dialog';
import TargetField from '../TargetField';

export default function TargetDialog({ label, target, scope, onChange, onClose }) {
  const { t, describeError } = useTranslator();
  const [text, setText] = useState(String(target ?? ''));
  const { run, error } = useAction(() => {
    onChange({ ...scope, active: true, target: readTarget(text) });
    onClose();
  });
  return (
    <Dialog
      title={label}
      onClose={onClose}
      actions={<Button title={t('common.save')} onPress={run} />}
    >
      <TargetField
        autoFocus
        selectTextOnFocus
        hint={t('team.grid.targetHint')}
        error={error && describeError(error)}
        value={text}
        onChangeText={setText}
        onSubmitEditing={run}
      />
    </Dialog>
  );
}
