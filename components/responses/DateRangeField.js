import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Pressable } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import Field from '../Field';
import Icon from '../Icon';
import Text from '../Text';
import DateRangeDialog from './DateRangeDialog';

function describeRange(range, { t, formatDay }) {
  const [from, to] = [range.from, range.to].map((day) => day && formatDay(parseISO(day)));
  if (from === to) return from ?? t('responses.allDates');
  if (from && to) return t('responses.between', { from, to });
  return from ? t('responses.since', { from }) : t('responses.until', { to });
}

/** The days on which responses were received: `{ from, to }`, each `YYYY-MM-DD` or undefined. */
export default function DateRangeField({ range, hint, onChange, style }) {
  const translator = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const label = translator.t('responses.received');
  const description = describeRange(range, translator);

  function choose(chosen) {
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <Field label={label} hint={hint} style={style}>
      <Pressable
        role="button"
        aria-label={`${label}: ${description}`}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [shared.input, shared.row, pressed && shared.pressed]}
      >
        <Text style={shared.fill}>{description}</Text>
        <Icon name="calendar-outline" size={18} />
      </Pressable>
      {isOpen && <DateRangeDialog {...range} onChoose={choose} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
