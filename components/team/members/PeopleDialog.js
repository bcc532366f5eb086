import { nameOf } from '../../../functions/contract/people.js';
import { toast } from '../../../stores/feedback';
import { useMember } from '../../../stores/session';
import { useTranslator } from '../../../stores/settings';
import { actOnPeople } from '../../../stores/team/actions';
import { useLongAction } from '../../../stores/team/useLongAction';
import Button from '../../Button';
import Dialog from '../../Dialog';
import ErrorNotice from '../../ErrorNotice';
import Notice from '../../Notice';
import Text from '../../Text';
import { shortList } from '../shortList';
import WorkProgress from '../WorkProgress';

/** Confirms and runs a server `action` on `people`. Its children ask for what `readInput` gives. */
export default function PeopleDialog({
  action,
  people,
  readInput,
  danger,
  disabled,
  onDone,
  onClose,
  children,
}) {
  const { t } = useTranslator();
  const self = useMember();
  const words = (part) => t(`team.actions.${action}.${part}`);
  const { run, busy, error, progress } = useLongAction(async (onProgress) => {
    const results = await actOnPeople(action, people, readInput?.(), onProgress);
    const count = results.filter(({ mail = 'sent' }) => mail !== 'sent').length;
    if (count) toast(t('team.mail.unsent', { count }), 'warning');
    else toast(words('done'));
    onDone();
    onClose();
  });
  const endsOwnAccess = action !== 'assign' && people.some(({ id }) => id === self.id);

  return (
    <Dialog
      title={`${words('button')} · ${t('team.people', { count: people.length })}`}
      onClose={() => busy || onClose()}
      actions={
        <Button
          variant={danger ? 'danger' : 'primary'}
          title={words('button')}
          busy={busy}
          disabled={disabled}
          onPress={run}
        />
      }
    >
      <Text variant="strong">{shortList(people.map(nameOf), t)}</Text>
      {endsOwnAccess && <Notice tone="warning" text={t('team.members.includesYou')} />}
      {children}
      <Text color="muted">{words('body')}</Text>
      <WorkProgress progress={progress} />
      <ErrorNotice error={error} />
    </Dialog>
  );
}
