import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFill } from '../../stores/fill/context';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';

const DOUBLE_TAP_MS = 500;

export default function FinalizeButton({ action, style }) {
  const { interview } = useFill('revision');
  const { t } = useTranslator();

  // It takes the place of Next, where the second half of a double tap would finalize unseen.
  const [isCovered, setCovered] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setCovered, DOUBLE_TAP_MS, false);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={style}>
      <Button
        icon="checkmark"
        title={t('fill.finalize')}
        busy={action.busy}
        disabled={interview.errors().length > 0}
        onPress={action.run}
      />
      {isCovered && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
