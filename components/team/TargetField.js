import { useTranslator } from '../../stores/settings';
import TextField from '../TextField';

export default function TargetField(props) {
  const { t } = useTranslator();
  return <TextField label={t('team.target')} inputMode="numeric" {...props} />;
}
