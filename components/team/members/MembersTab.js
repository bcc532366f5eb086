import { useState } from 'react';
import { View } from 'react-native';
import { filterPeople, STATES } from '../../../models/roster';
import { reportError } from '../../../stores/feedback';
import { useTranslator } from '../../../stores/settings';
import { exportPeople } from '../../../stores/team/actions';
import { useMemberList } from '../../../stores/team/useMemberList';
import { shared } from '../../../theme';
import Button from '../../Button';
import Screen from '../../Screen';
import Filter from '../Filter';
import MailNotice from '../MailNotice';
import RoleFilter from '../RoleFilter';
import SearchField from '../SearchField';
import SurveyFilter from '../SurveyFilter';
import Toolbar from '../Toolbar';
import ActionBar from './ActionBar';
import MemberTable from './MemberTable';
import PeopleDialog from './PeopleDialog';

export default function MembersTab({ team, onInvite }) {
  const { t } = useTranslator();
  const list = useMemberList(team);
  const { filters, filter } = list;
  const [task, setTask] = useState(null);
  const { Dialog = PeopleDialog, ...taskProps } = task ?? {};
  const unmailed = filterPeople(team.people, { state: 'unmailed' }, team.now);

  return (
    <Screen wide scroll={false}>
      <Toolbar>
        <SearchField value={filters.search} onChange={(search) => filter({ search })} />
        <RoleFilter value={filters.role} onChange={(role) => filter({ role })} />
        <Filter
          label={t('team.filterState')}
          any={t('team.anyState')}
          options={STATES.map((value) => ({ value, label: t(`team.states.${value}`) }))}
          value={filters.state}
          onChange={(state) => filter({ state })}
        />
        <SurveyFilter
          surveys={team.surveys}
          value={filters.surveyId}
          onChange={(surveyId) => filter({ surveyId })}
        />
        <Button
          variant="secondary"
          icon="download-outline"
          title={t('team.members.export')}
          disabled={!team.reports}
          onPress={() => exportPeople(list.rows, team).catch(reportError)}
        />
        <Button icon="person-add-outline" title={t('team.tabs.invite')} onPress={onInvite} />
      </Toolbar>
      <MailNotice invitations={unmailed}>
        <View style={shared.row}>
          <Button
            variant="secondary"
            title={t('team.mail.retry')}
            onPress={() => setTask({ action: 'resendInvitations', people: unmailed })}
          />
        </View>
      </MailNotice>
      <ActionBar list={list} onStart={setTask} />
      <MemberTable team={team} list={list} />
      {task && (
        <Dialog
          {...taskProps}
          team={team}
          onDone={list.clearChoice}
          onClose={() => setTask(null)}
        />
      )}
    </Screen>
  );
}
