import { useShallow } from 'zustand/react/shallow';
import { useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import EmptyState from '../EmptyState';
import Loading from '../Loading';
import FormCard from './FormCard';

/** Open forms first. A withdrawn one is listed for as long as it has work to finish or send. */
function listedForms({ forms, drafts, outbox }) {
  const withWork = new Set([...drafts, ...outbox].map(({ survey_id }) => survey_id));
  const withStatus = (wanted) => forms.filter(({ status }) => status === wanted);
  return [
    ...withStatus('published'),
    ...withStatus('closed'),
    ...withStatus('withdrawn').filter(({ survey_id }) => withWork.has(survey_id)),
  ];
}

export default function HomeForms() {
  const { t } = useTranslator();
  const forms = useField(useShallow(listedForms));
  const isFirstSync = useField(
    ({ syncing, lastSync, problem }) => syncing && !lastSync && !problem,
  );

  if (forms.length) return forms.map((form) => <FormCard key={form.survey_id} form={form} />);
  if (isFirstSync) return <Loading />;
  return (
    <EmptyState icon="clipboard-outline" title={t('field.noForms')} body={t('field.noFormsBody')} />
  );
}
