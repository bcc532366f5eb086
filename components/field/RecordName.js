import { useForm } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import Text from '../Text';

/** A draft's or submission's own label, then its form and a `detail`, as far as they are known. */
export default function RecordName({ record: { survey_id, label, version }, detail }) {
  const { t } = useTranslator();
  const title = useForm(survey_id)?.title;
  const [name = t('field.unnamed'), ...rest] = [label, title].filter(Boolean);
  const origin = [...rest, version && t('field.version', { version })].filter(Boolean).join(' · ');
  return (
    <>
      <Text variant="strong" numberOfLines={2}>
        {name}
      </Text>
      <Text variant="small" color="muted">
        {[origin, detail].filter(Boolean).join('\n')}
      </Text>
    </>
  );
}
