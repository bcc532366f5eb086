import { useTranslator } from '../../stores/settings';
import Notice from '../Notice';

export default function RecoveryOutcome({ outcomes }) {
  const { t, describeError } = useTranslator();
  const refused = outcomes.filter(({ refusal }) => refusal);
  const created = outcomes.filter((outcome) => outcome.created).length;
  return (
    <>
      <Notice
        tone={refused.length ? 'warning' : 'success'}
        text={t('recovery.outcome', { created, known: outcomes.length - refused.length - created })}
      />
      {refused.map(({ record, refusal }) => (
        <Notice
          key={record.id}
          tone="danger"
          text={`${record.label || record.id}: ${describeError(refusal)}`}
        />
      ))}
    </>
  );
}
