import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { shared, space, TOUCH_TARGET } from '../../theme';
import Button from '../Button';
import TypedAnswer from './TypedAnswer';

const withOtherSign = (text) => (text.startsWith('-') ? text.slice(1) : `-${text}`);

export default function NumberAnswer(props) {
  const { question, raw, value, readOnly, onChange } = props;
  const { t } = useTranslator();
  const inputMode = question.type === 'integer' ? 'numeric' : 'decimal';
  // An iPhone's number pads have no minus key.
  const needsSign = !readOnly && !(typeof question.min === 'number' && question.min >= 0);
  return (
    <View style={shared.row}>
      <TypedAnswer {...props} input={{ inputMode, style: shared.fill }} />
      {needsSign && (
        <Button
          variant="secondary"
          title="+/−"
          aria-label={t('answers.changeSign')}
          onPress={() => onChange(withOtherSign(String(raw ?? value ?? '').trim()))}
          style={styles.sign}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ sign: { minWidth: TOUCH_TARGET, paddingHorizontal: space.sm } });
