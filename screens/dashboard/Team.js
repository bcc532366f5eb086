import { useState } from 'react';
import { View } from 'react-native';
import Loaded from '../../components/Loaded';
import Tabs from '../../components/Tabs';
import CodesTab from '../../components/team/codes/CodesTab';
import GridTab from '../../components/team/grid/GridTab';
import InviteTab from '../../components/team/invite/InviteTab';
import LogTab from '../../components/team/log/LogTab';
import MembersTab from '../../components/team/members/MembersTab';
import StatusTab from '../../components/team/status/StatusTab';
import { useTranslator } from '../../stores/settings';
import { EMPTY_DRAFT } from '../../stores/team/useInviteList';
import { useTeam } from '../../stores/team/useTeam';
import { shared } from '../../theme';

const TABS = ['members', 'invite', 'codes', 'assignments', 'status', 'log'];

/** One screen for all the tabs, so that a large team is loaded once. */
export default function Team({ navigation, route: { params } }) {
  const { t } = useTranslator();
  const state = useTeam();
  const [inviteDraft, setInviteDraft] = useState(EMPTY_DRAFT);
  const tab = TABS.includes(params?.tab) ? params.tab : 'members';
  const open = (next) => navigation.setParams({ tab: next, surveyId: undefined });
  const team = state.data;

  const waiting = team?.requests?.length;
  const labelOf = (value) =>
    value === 'codes' && waiting ? t('team.codesWaiting', { waiting }) : t(`team.tabs.${value}`);

  const surveyChoice = {
    surveyId: params?.surveyId ?? '',
    onSurvey: (surveyId) => navigation.setParams({ surveyId: surveyId || undefined }),
  };
  const changeDraft = (changes) => setInviteDraft((draft) => ({ ...draft, ...changes }));
  const content = {
    members: <MembersTab team={team} onInvite={() => open('invite')} />,
    invite: <InviteTab team={team} draft={inviteDraft} onChange={changeDraft} />,
    codes: <CodesTab team={team} />,
    assignments: <GridTab team={team} {...surveyChoice} />,
    status: <StatusTab team={team} {...surveyChoice} />,
    log: <LogTab team={team} />,
  };

  return (
    <View style={shared.fill}>
      <Tabs
        tabs={TABS.map((value) => ({ value, label: labelOf(value) }))}
        value={tab}
        onChange={open}
      />
      <Loaded wholeScreen state={state}>
        {() => content[tab]}
      </Loaded>
    </View>
  );
}
