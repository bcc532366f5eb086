import { StyleSheet, View } from 'react-native';
import ResponsePoints from '../../components/map/ResponsePoints';
import ResponseFilters from '../../components/responses/ResponseFilters';
import Screen from '../../components/Screen';
import SurveyFrame from '../../components/surveys/SurveyFrame';
import { useResponseFilters } from '../../stores/useResponseFilters';
import { space } from '../../theme';

function FilteredMap({ survey }) {
  const filtering = useResponseFilters(survey);
  return (
    <Screen wide scroll={false} padded={false}>
      <View style={styles.filters}>
        <ResponseFilters survey={survey} filtering={filtering} />
      </View>
      <ResponsePoints survey={survey} selection={filtering.selection} />
    </Screen>
  );
}

export default function ResponseMap() {
  return <SurveyFrame>{(survey) => <FilteredMap survey={survey} />}</SurveyFrame>;
}

const styles = StyleSheet.create({ filters: { padding: space.lg } });
