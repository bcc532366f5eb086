import { useState } from 'react';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';

/**
 * Draws `children(item, index)` for the first items, and for more of them on request. `keepLast`
 * always draws the last one too, for a list that is added to.
 */
export default function Paged({ items, size = 20, keepLast, children }) {
  const { t, formatNumber } = useTranslator();
  const [shown, setShown] = useState(size);
  const hidden = items.length - shown - (keepLast ? 1 : 0);
  if (hidden <= 0) return items.map(children);
  return [
    ...items.slice(0, shown).map(children),
    <Button
      key="more"
      variant="link"
      title={t('surveys.showMore', { number: formatNumber(hidden) })}
      onPress={() => setShown(2 * shown)}
    />,
    keepLast && children(items.at(-1), items.length - 1),
  ];
}
