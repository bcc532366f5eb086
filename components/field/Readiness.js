import { useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import { DOWNLOAD_STEPS } from '../../sync/downloadSteps';
import { isLinkError } from '../../sync/retries';
import Badge from '../Badge';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

function MissingPart({ name, done, total, error }) {
  const { t, describeError } = useTranslator();
  const part = t(`field.parts.${name}`);
  const text = t(total ? 'field.downloadingPart' : 'field.missingPart', { part });
  return (
    <>
      <Text variant="small" color="muted">
        {error && !isLinkError(error) ? `${text} ${describeError(error)}` : text}
      </Text>
      {total ? <ProgressBar progress={done / total} label={part} /> : null}
    </>
  );
}

/** Says whether all that a form needs is on the device, or else what is not. */
export default function Readiness({ form }) {
  const { t } = useTranslator();
  const known = useField(({ parts }) => parts[form.survey_id]);
  const hasLatest = form.version === form.latest_version || (form.version && form.too_new);
  const parts = [
    { name: 'form', ready: Boolean(hasLatest) },
    ...DOWNLOAD_STEPS.filter((step) => step.appliesTo(form)).map(({ name }) => ({
      name,
      ...known?.[name],
    })),
  ];
  const missing = parts.filter(({ ready }) => ready === false);

  if (parts.every(({ ready }) => ready))
    return <Badge tone="success" icon="checkmark-circle" text={t('field.ready')} />;
  if (!missing.length) return <Badge text={t('field.checking')} />;
  return (
    <>
      <Badge tone="warning" icon="cloud-download-outline" text={t('field.notReady')} />
      {missing.map((part) => (
        <MissingPart key={part.name} {...part} />
      ))}
    </>
  );
}
