import { useState } from 'react';
import { View } from 'react-native';
import { canBeAssigned } from '../../../functions/contract/people.js';
import { COLLECTORS } from '../../../functions/contract/roles.js';
import { filterPeople } from '../../../models/roster';
import { useTranslator } from '../../../stores/settings';
import { useGridChanges } from '../../../stores/team/useGridChanges';
import { shared } from '../../../theme';
import Badge from '../../Badge';
import EmptyState from '../../EmptyState';
import Icon from '../../Icon';
import Screen from '../../Screen';
import Text from '../../Text';
import { useIsWide } from '../../useIsWide';
import RoleFilter from '../RoleFilter';
import SearchField from '../SearchField';
import SurveyFilter from '../SurveyFilter';
import Toolbar from '../Toolbar';
import Grid from './Grid';
import SurveyPages from './SurveyPages';
import TargetDialog from './TargetDialog';

export default function GridTab({ team, surveyId, onSurvey }) {
  const { t } = useTranslator();
  const grid = useGridChanges(team);
  const isWide = useIsWide();
  const [search, setSearch] = useState('');
  const [role, setRole] = useState('');
  const [targeting, setTargeting] = useState(null);

  if (!team.surveys.length)
    return (
      <EmptyState icon="grid-outline" title={t('team.noSurveys')} body={t('team.grid.emptyBody')} />
    );

  const people = filterPeople(grid.people, { search, role }).filter(canBeAssigned);
  const surveys = grid.surveys.filter(({ id }) => !surveyId || id === surveyId);
  const summary = (
    <>
      <View role="status" style={[shared.wrap, shared.fill]}>
        <Text variant="strong">{t('team.people', { count: people.length })}</Text>
        {grid.isSaving && <Badge tone="info" text={t('team.grid.saving')} />}
      </View>
      {isWide && (
        <View style={shared.row}>
          <Icon name="flag-outline" size={16} color="muted" />
          <Text variant="small" color="muted">
            {t('team.target')}
          </Text>
        </View>
      )}
    </>
  );

  return (
    <Screen wide scroll={false}>
      <Toolbar>
        <SearchField value={search} onChange={setSearch} />
        <RoleFilter roles={COLLECTORS} value={role} onChange={setRole} />
        <SurveyFilter surveys={team.surveys} value={surveyId} onChange={onSurvey} />
      </Toolbar>
      <SurveyPages surveys={surveys} summary={summary}>
        {(page) => (
          <Grid
            {...page}
            people={people}
            surveys={surveys}
            onChange={grid.apply}
            onTarget={setTargeting}
          />
        )}
      </SurveyPages>
      {targeting && (
        <TargetDialog {...targeting} onChange={grid.apply} onClose={() => setTargeting(null)} />
      )}
    </Screen>
  );
}
