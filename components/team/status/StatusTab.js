import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { fieldStatusOf, filterPeople, SILENT_DAYS } from '../../../models/roster';
import { useTranslator } from '../../../stores/settings';
import { space } from '../../../theme';
import EmptyState from '../../EmptyState';
import Loading from '../../Loading';
import { rowsSpacedBy } from '../../rowsSpacedBy';
import Screen from '../../Screen';
import Text from '../../Text';
import SearchField from '../SearchField';
import SurveyFilter from '../SurveyFilter';
import Toolbar from '../Toolbar';
import StatusCard from './StatusCard';

const SPACED = rowsSpacedBy(space.sm);

export default function StatusTab({ team: { people, surveys, reports, now }, surveyId, onSurvey }) {
  const { t } = useTranslator();
  const [search, setSearch] = useState('');
  const rows = useMemo(
    () =>
      reports &&
      fieldStatusOf(filterPeople(people, { search, surveyId }), { surveys, reports, now }),
    [people, search, surveyId, surveys, reports, now],
  );
  if (!rows) return <Loading />;

  const followed = surveys.filter(({ id, status }) =>
    surveyId ? id === surveyId : status === 'published',
  );
  const totals = {
    people: t('team.people', { count: rows.length }),
    silent: rows.filter(({ silentDays }) => silentDays >= SILENT_DAYS).length,
    days: SILENT_DAYS,
    unsent: rows.reduce((sum, { report }) => sum + (report?.unsent ?? 0), 0),
  };

  return (
    <Screen wide scroll={false}>
      <Toolbar>
        <SearchField value={search} onChange={setSearch} />
        <SurveyFilter surveys={surveys} value={surveyId} onChange={onSurvey} />
      </Toolbar>
      {rows.length ? (
        <>
          <Text variant="strong">{t('team.status.totals', totals)}</Text>
          <FlatList
            {...SPACED}
            tabIndex={0}
            data={rows}
            keyExtractor={({ member }) => member.id}
            renderItem={({ item }) => <StatusCard {...item} surveys={followed} />}
            initialNumToRender={6}
            windowSize={3}
          />
        </>
      ) : (
        <EmptyState
          icon="pulse-outline"
          title={t(search || surveyId ? 'team.noMatch' : 'team.status.emptyTitle')}
          body={t('team.status.emptyBody')}
        />
      )}
    </Screen>
  );
}
