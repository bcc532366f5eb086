import { useTranslator } from '../../stores/settings';
import Badge from '../Badge';

export const isComplete = ({ answered, missing, invalid }) => answered > 0 && !missing && !invalid;

/** How a section or a roster entry stands. */
export default function TallyBadge({ tally }) {
  const { t } = useTranslator();
  const { missing, invalid } = tally;
  if (invalid)
    return <Badge tone="danger" icon="alert-circle" text={t('fill.toFix', { total: invalid })} />;
  if (missing)
    return <Badge tone="warning" icon="warning" text={t('fill.toAnswer', { total: missing })} />;
  return isComplete(tally) && <Badge tone="success" icon="checkmark" text={t('fill.answered')} />;
}
