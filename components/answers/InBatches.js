import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';

const FIRST_SCREEN = 8;

/**
 * Draws a list of any length inside a page that scrolls: what fits the screen at once, the rest
 * of a batch in the background, and each further batch on request.
 */
export default function InBatches({ items, size = 50, renderItem }) {
  const { t, formatNumber } = useTranslator();
  const [wanted, setWanted] = useState(size);
  const drawn = useDeferredValue(wanted, FIRST_SCREEN);
  return (
    <>
      {items.slice(0, drawn).map(renderItem)}
      {items.length > wanted && (
        <Button
          variant="secondary"
          title={t('answers.showMore', { left: formatNumber(items.length - wanted) })}
          onPress={() => setWanted(wanted + size)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ more: { width: '100%' } });
