import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import EmptyState from '../../components/EmptyState';
import Loaded from '../../components/Loaded';
import { rowsSpacedBy } from '../../components/rowsSpacedBy';
import Screen from '../../components/Screen';
import NewSurveyDialog from '../../components/surveys/NewSurveyDialog';
import SurveyActions from '../../components/surveys/SurveyActions';
import SurveyRow from '../../components/surveys/SurveyRow';
import TextField from '../../components/TextField';
import { AUTHORS } from '../../functions/contract/roles.js';
import { useMember } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import { useSurveyList } from '../../stores/surveys';
import { shared, space } from '../../theme';

const SPACED = rowsSpacedBy(space.sm);

export default function Surveys({ navigation }) {
  const { t } = useTranslator();
  const isAuthor = AUTHORS.includes(useMember().role);
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  const [chosen, setChosen] = useState(null);
  const list = useSurveyList({ archived, search });

  const waysToStart = isAuthor && (
    <View style={[shared.wrap, styles.waysToStart]}>
      <Button
        variant="secondary"
        icon="cloud-upload-outline"
        title={t('surveys.import')}
        onPress={() => navigation.navigate('Import')}
      />
      <Button icon="add" title={t('surveys.new')} onPress={() => setIsCreating(true)} />
    </View>
  );

  const noSurveys = (
    <EmptyState
      scroll
      icon="documents-outline"
      title={t(isAuthor ? 'surveys.emptyTitle' : 'surveys.emptyForViewer')}
      body={t(isAuthor ? 'surveys.emptyBody' : 'surveys.emptyBodyForViewer')}
    >
      {waysToStart}
    </EmptyState>
  );

  const tools = (
    <View style={[shared.wrap, styles.tools]}>
      <TextField
        hideLabel
        label={t('surveys.search')}
        placeholder={t('surveys.search')}
        value={search}
        onChangeText={setSearch}
        style={styles.search}
      />
      <Checkbox label={t('surveys.archived')} checked={archived} onChange={setArchived} />
      {waysToStart}
    </View>
  );

  return (
    <Screen wide scroll={false} padded={false}>
      <Loaded wholeScreen state={list}>
        {({ total, rows }) =>
          total === 0 ? (
            noSurveys
          ) : (
            <FlatList
              {...SPACED}
              data={rows}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.list}
              renderItem={({ item }) => <SurveyRow survey={item} onMore={isAuthor && setChosen} />}
              ListHeaderComponent={tools}
              ListEmptyComponent={<EmptyState icon="search" title={t('surveys.noMatch')} />}
            />
          )
        }
      </Loaded>
      {isCreating && <NewSurveyDialog onClose={() => setIsCreating(false)} />}
      {chosen && <SurveyActions survey={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, padding: space.lg },
  tools: { columnGap: space.lg, marginBottom: space.sm },
  waysToStart: { justifyContent: 'center' },
  search: { flexGrow: 1, flexBasis: 140 },
});
