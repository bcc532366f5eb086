import LiveResponses from '../../components/responses/LiveResponses';
import ResponseFilters from '../../components/responses/ResponseFilters';
import Screen from '../../components/Screen';
import SurveyFrame from '../../components/surveys/SurveyFrame';
import { useResponseFilters } from '../../stores/useResponseFilters';

function FilteredResponses({ survey }) {
  const filtering = useResponseFilters(survey);
  return (
    <Screen wide scroll={false}>
      <ResponseFilters survey={survey} filtering={filtering} />
      <LiveResponses
        key={JSON.stringify(filtering.selection)}
        survey={survey}
        filtering={filtering}
      />
    </Screen>
  );
}

export default function Responses() {
  return <SurveyFrame>{(survey) => <FilteredResponses survey={survey} />}</SurveyFrame>;
}
