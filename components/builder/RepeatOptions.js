import { useTranslator } from '../../stores/settings';
import ExpressionField from './ExpressionField';
import ValueField from './ValueField';

export default function RepeatOptions() {
  const { t } = useTranslator();
  return (
    <>
      <ValueField numeric field="max_repeats" inputMode="numeric" />
      <ExpressionField field="repeat_count" example="${size}" hint={t('builder.repeatCountHint')} />
    </>
  );
}
