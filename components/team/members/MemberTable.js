import { nameOf } from '../../../functions/contract/people.js';
import { stateOf, surveysAssignedTo } from '../../../models/roster';
import { useTranslator } from '../../../stores/settings';
import Badge from '../../Badge';
import Checkbox from '../../Checkbox';
import DataTable from '../../DataTable';
import EmptyState from '../../EmptyState';
import Text from '../../Text';
import { useIsWide } from '../../useIsWide';
import PersonName from '../PersonName';
import { shortList } from '../shortList';

const TONES = {
  active: 'success',
  invited: 'info',
  unmailed: 'warning',
  expired: 'warning',
  removed: 'danger',
};

const small = (text) => (
  <Text variant="small" numberOfLines={2}>
    {text}
  </Text>
);

export default function MemberTable({ team: { surveys, reports, now }, list }) {
  const { t, formatMoment, formatNumber } = useTranslator();
  // On a phone the edge of the next column shows that the table goes on.
  const nameWidth = useIsWide() ? 230 : 160;
  if (!list.rows.length) return <EmptyState icon="search" title={t('team.noMatch')} />;

  const choice = {
    key: 'choice',
    width: 72,
    grow: 0,
    header: (
      <Checkbox
        hideLabel
        label={t('team.members.selectAll')}
        checked={list.allChosen}
        onChange={list.chooseAll}
      />
    ),
    render: (person) => (
      <Checkbox
        hideLabel
        label={t('team.members.select', { name: nameOf(person) })}
        checked={list.isChosen(person)}
        onChange={(isOn) => list.choose([person], isOn)}
      />
    ),
  };

  function state(person) {
    const name = stateOf(person, now);
    return <Badge text={t(`team.states.${name}`)} tone={TONES[name]} />;
  }

  function assigned(person) {
    const titles = surveysAssignedTo(person, surveys).map(({ title }) => title);
    return small(shortList(titles, t, titles.length > 2 ? 1 : 2));
  }

  function lastSync({ user_id }) {
    if (!user_id || !reports) return '';
    const report = reports.get(user_id);
    return small(report ? formatMoment(report.last_sync) : t('team.members.never'));
  }

  function unsent({ user_id }) {
    const count = reports?.get(user_id)?.unsent;
    return count ? <Badge tone="warning" text={formatNumber(count)} /> : small(count);
  }

  const facts = [
    ['name', t('team.name'), nameWidth, (person) => <PersonName person={person} />],
    ['role', t('team.role'), 140, ({ role }) => small(t(`roles.${role}`))],
    ['state', t('team.members.state'), 140, state],
    ['surveys', t('team.surveys'), 170, assigned],
    ['last_sync', t('team.members.lastSync'), 180, lastSync],
    ['unsent', t('team.members.unsent'), 100, unsent],
  ].map(([key, title, width, render]) => ({ key, title, width, render, sortable: true }));

  return (
    <DataTable
      label={t('team.tabs.members')}
      columns={[choice, ...facts]}
      rows={list.rows}
      rowKey={({ id }) => id}
      sort={list.sort}
      onSort={list.setSort}
    />
  );
}
