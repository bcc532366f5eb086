import { COLLECTORS } from '../../../functions/contract/roles.js';
import { useTranslator } from '../../../stores/settings';
import { useInviteList } from '../../../stores/team/useInviteList';
import Button from '../../Button';
import Card from '../../Card';
import ErrorNotice from '../../ErrorNotice';
import Notice from '../../Notice';
import Screen from '../../Screen';
import Text from '../../Text';
import MailNotice from '../MailNotice';
import RoleSelect from '../RoleSelect';
import SideBySide from '../SideBySide';
import SurveyChecklist from '../SurveyChecklist';
import WorkProgress from '../WorkProgress';
import ListSource from './ListSource';
import Preview from './Preview';
import Tally from './Tally';

export default function InviteTab({ team, draft, onChange }) {
  const { t } = useTranslator();
  const list = useInviteList(team, draft, onChange);
  const { change, sending } = list;
  const invited = list.results?.filter(({ skipped }) => !skipped);

  const form = (
    <>
      <ListSource draft={draft} list={list} />
      <Card>
        <Text color="muted">{t('team.invite.defaults')}</Text>
        <RoleSelect value={draft.role} onChange={(role) => change({ role })} />
        {COLLECTORS.includes(draft.role) && (
          <SurveyChecklist
            surveys={team.surveys}
            value={draft.survey_ids}
            onChange={(survey_ids) => change({ survey_ids })}
          />
        )}
      </Card>
    </>
  );

  const footer = invited ? (
    <>
      <Notice tone="success" text={t('team.invite.done', { count: invited.length })} />
      <MailNotice invitations={invited} />
    </>
  ) : (
    <>
      {sending.busy ? <WorkProgress progress={sending.progress} /> : <Tally list={list} />}
      <ErrorNotice error={list.error ?? sending.error} />
      <Button
        icon="mail-outline"
        title={t('team.invite.send', { count: sending.progress?.total ?? list.fresh.length })}
        disabled={!list.canSend}
        busy={sending.busy}
        onPress={sending.run}
      />
    </>
  );

  return (
    <Screen wide footer={footer}>
      <SideBySide side={form}>
        <Preview list={list} surveys={team.surveys} />
      </SideBySide>
    </Screen>
  );
}
