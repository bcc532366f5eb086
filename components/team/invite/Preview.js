import { LIMITS } from '../../../functions/engine/limits.js';
import { useTranslator } from '../../../stores/settings';
import Badge from '../../Badge';
import DataTable from '../../DataTable';
import EmptyState from '../../EmptyState';
import Text from '../../Text';
import PersonName from '../PersonName';
import { shortList } from '../shortList';

/** What sending the list would do with each of its rows. */
export default function Preview({ list: { rows, ignoredColumns }, surveys }) {
  const { t, formatNumber } = useTranslator();
  if (!rows.length) {
    const limits = { rows: formatNumber(LIMITS.invitationRows), days: LIMITS.invitationDays };
    return (
      <EmptyState
        icon="people-outline"
        title={t('team.invite.emptyTitle')}
        body={t('team.invite.emptyBody', limits)}
      />
    );
  }

  const who = ({ problem, value, ...person }) =>
    problem ? (
      <Text variant="small" color="danger" numberOfLines={4}>
        {t(`team.invite.problems.${problem}`, { value })}
      </Text>
    ) : (
      <PersonName person={person} />
    );

  function outcome({ problem, skipped, role, survey_ids }) {
    if (problem) return <Badge tone="danger" text={t('team.invite.leftOut')} />;
    if (skipped) return <Badge text={t(`team.invite.skipped.${skipped}`)} />;
    const titles = surveys.filter(({ id }) => survey_ids.includes(id)).map(({ title }) => title);
    return (
      <Text variant="small">
        {[t(`roles.${role}`), shortList(titles, t)].filter(Boolean).join(' · ')}
      </Text>
    );
  }

  return (
    <>
      {ignoredColumns.length > 0 && (
        <Text variant="small" color="muted">
          {t('team.invite.ignored', { columns: ignoredColumns.join(', ') })}
        </Text>
      )}
      <DataTable
        nestedScrollEnabled
        label={t('team.invite.preview')}
        rows={rows}
        rowKey={(_, index) => String(index)}
        columns={[
          { key: 'row', title: t('team.invite.row'), width: 64, grow: 0, render: ({ row }) => row },
          { key: 'who', title: t('team.name'), width: 260, render: who },
          { key: 'outcome', title: t('team.invite.outcome'), width: 200, render: outcome },
        ]}
      />
    </>
  );
}
