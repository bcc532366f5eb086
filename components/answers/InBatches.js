import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import { useGradualCount } from './useGradualCount';

const STEP = 5;

const Step = memo(function Step({ items, start, renderItem }) {
  return items.slice(start, start + STEP).map((item, index) => renderItem(item, start + index));
});

/**
 * Draws a list of any length inside a page that scrolls: a few items at once, the rest of a batch
 * of `size` in the background, and each further batch on request.
 */
export default function InBatches({ items, size = 50, renderItem }) {
  const { t, formatNumber } = useTranslator();
  const [batches, setBatches] = useState(1);
  const wanted = Math.min(batches * size, items.length);
  const steps = Math.ceil(useGradualCount(wanted, STEP) / STEP);
  return (
    <>
      {Array.from({ length: steps }, (_, step) => (
        <Step key={step} items={items} start={step * STEP} renderItem={renderItem} />
      ))}
      {items.length > wanted && (
        <Button
          variant="secondary"
          title={t('answers.showMore', { left: formatNumber(items.length - wanted) })}
          onPress={() => setBatches(batches + 1)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ more: { width: '100%' } });
