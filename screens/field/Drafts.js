import CardList from '../../components/field/CardList';
import DamagedItems from '../../components/field/DamagedItems';
import DraftItem from '../../components/field/DraftItem';
import FieldFrame from '../../components/field/FieldFrame';
import EmptyState from '../../components/EmptyState';
import { useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';

const renderDraft = ({ item }) => <DraftItem draft={item} />;

export default function Drafts({ route }) {
  const { t } = useTranslator();
  const { surveyId } = route.params;
  const drafts = useField((state) => state.drafts);
  return (
    <FieldFrame>
      <CardList
        data={drafts.filter(({ survey_id }) => survey_id === surveyId)}
        renderItem={renderDraft}
        ListEmptyComponent={
          <EmptyState icon="create-outline" title={t('drafts.none')} body={t('drafts.noneBody')} />
        }
        ListFooterComponent={<DamagedItems surveyId={surveyId} />}
      />
    </FieldFrame>
  );
}
