import { View } from 'react-native';
import { showJoinCode } from '../../../functions/contract/joinCode.js';
import { toast } from '../../../stores/feedback';
import { useTranslator } from '../../../stores/settings';
import { answerRequests } from '../../../stores/team/actions';
import { useAction } from '../../../stores/useAction';
import { shared } from '../../../theme';
import Button from '../../Button';
import DataTable from '../../DataTable';
import EmptyState from '../../EmptyState';
import ErrorNotice from '../../ErrorNotice';
import IconButton from '../../IconButton';
import Text from '../../Text';
import PersonName from '../PersonName';

const ANSWERS = [
  { answer: 'approve', icon: 'checkmark-circle-outline', color: 'success' },
  { answer: 'decline', icon: 'close-circle-outline', color: 'danger' },
];

export default function WaitingList({ requests }) {
  const { t } = useTranslator();
  const { run, busy, error } = useAction(async (answer, some) => {
    const { length: number } = await answerRequests(answer, some);
    toast(t(`team.requests.${answer}Done`, { number }));
  });

  if (!requests.length) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={t('team.requests.emptyTitle')}
        body={t('team.requests.emptyBody')}
      />
    );
  }

  const who = (request) => <PersonName person={request} />;

  const proof = ({ code, email_verified }) => (
    <>
      <Text variant="small">{showJoinCode(code)}</Text>
      <Text variant="small" color="muted">
        {t(email_verified ? 'team.requests.confirmed' : 'team.requests.unconfirmed')}
      </Text>
    </>
  );

  const answers = (request) => (
    <View style={shared.row}>
      {ANSWERS.map(({ answer, ...look }) => (
        <IconButton
          key={answer}
          {...look}
          label={t(`team.requests.${answer}`, { name: request.name })}
          disabled={busy}
          onPress={() => run(answer, [request])}
        />
      ))}
    </View>
  );

  return (
    <>
      <Button
        icon="checkmark-done"
        title={t('team.requests.approveAll', { number: requests.length })}
        busy={busy}
        onPress={() => run('approve', requests)}
      />
      <ErrorNotice error={error} />
      <DataTable
        nestedScrollEnabled
        label={t('team.requests.title')}
        rows={requests}
        rowKey={({ id }) => id}
        columns={[
          { key: 'who', title: t('team.requests.title'), width: 158, grow: 3, render: who },
          { key: 'answer', title: t('team.requests.answer'), width: 128, render: answers },
          { key: 'proof', title: t('joining.code'), width: 180, grow: 0, render: proof },
        ]}
      />
    </>
  );
}
