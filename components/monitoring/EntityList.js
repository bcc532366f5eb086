import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { LIMITS } from '../../functions/engine/limits.js';
import { useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import { useEntities } from '../../stores/useEntities';
import { shared, space } from '../../theme';
import { createEntitySearch } from '../../utils/entitySearch';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Loaded from '../Loaded';
import Notice from '../Notice';
import { rowsSpacedBy } from '../rowsSpacedBy';
import Screen from '../Screen';
import TextField from '../TextField';
import EntityItem from './EntityItem';

const SPACED = rowsSpacedBy(space.sm);
const FIRST_ROWS = 200;

function Matches({ surveyId, entities, query }) {
  const { t } = useTranslator();
  const search = useMemo(() => createEntitySearch(entities), [entities]);
  const [limit, setLimit] = useState(FIRST_ROWS);
  const matches = useMemo(() => search(query, limit), [search, query, limit]);
  const isPartial = useField(({ parts }) => parts[surveyId]?.entities?.ready === false);
  return (
    <FlatList
      {...SPACED}
      key={query}
      data={matches}
      renderItem={({ item }) => <EntityItem surveyId={surveyId} entity={item} />}
      windowSize={5}
      onEndReached={() => matches.length === limit && setLimit(2 * limit)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        isPartial ? <Notice tone="warning" text={t('monitoring.partial')} /> : null
      }
      ListEmptyComponent={
        entities.length ? (
          <EmptyState
            icon="search-outline"
            title={t('monitoring.noMatch')}
            body={t('monitoring.noMatchBody')}
          />
        ) : (
          <EmptyState
            icon="home-outline"
            title={t('monitoring.none')}
            body={t('monitoring.noneBody')}
          />
        )
      }
    />
  );
}

export default function EntityList({ surveyId }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const entities = useEntities(surveyId);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const register = () => navigation.navigate('FormFill', { surveyId, draftId: uuid() });

  return (
    <Screen
      scroll={false}
      padded={false}
      footer={<Button icon="add" title={t('monitoring.new')} onPress={register} />}
    >
      {entities.data?.length !== 0 && (
        <TextField
          hideLabel
          label={t('common.search')}
          placeholder={t('common.search')}
          inputMode="search"
          autoCorrect={false}
          maxLength={LIMITS.nameLength}
          value={typed}
          onChangeText={setTyped}
          style={styles.search}
        />
      )}
      <View style={shared.fill}>
        <Loaded wholeScreen state={entities}>
          {(all) => <Matches surveyId={surveyId} entities={all} query={query} />}
        </Loaded>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginVertical: space.md },
  list: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
