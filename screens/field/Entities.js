import { useEffect } from 'react';
import FieldFrame from '../../components/field/FieldFrame';
import EntityList from '../../components/monitoring/EntityList';
import { useForm } from '../../stores/field';

export default function Entities({ route, navigation }) {
  const { surveyId } = route.params;
  const title = useForm(surveyId)?.title;
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
  return (
    <FieldFrame>
      <EntityList surveyId={surveyId} />
    </FieldFrame>
  );
}
