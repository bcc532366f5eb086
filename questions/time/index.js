import TextValue from '../../components/answers/TextValue';
import TimeInput from '../../components/answers/TimeInput';
import Text from '../../components/Text';
import { useTranslator } from '../../stores/settings';

function TimeAnswer(props) {
  const { t } = useTranslator();
  return (
    <>
      <TimeInput {...props} value={String(props.raw ?? props.value ?? '')} />
      <Text variant="small" color="muted">
        {t('answers.clockHint')}
      </Text>
    </>
  );
}

export default {
  icon: 'time-outline',
  Answer: TimeAnswer,
  Value: TextValue,
  isInvalidUntilWhole: true,
};
