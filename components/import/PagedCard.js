import { Fragment, useState } from 'react';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';

const FIRST = 8;
const MORE = 200;

/** A titled list that starts short, so that the lists below it stay in view. */
export default function PagedCard({ title, items, renderItem }) {
  const { t, formatNumber } = useTranslator();
  const [shown, setShown] = useState(FIRST);
  if (!items.length) return null;
  return (
    <Card>
      <Text variant="heading">{title}</Text>
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {shown < items.length && (
        <Button
          variant="link"
          title={t('import.showMore', { total: formatNumber(items.length - shown) })}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Card>
  );
}
