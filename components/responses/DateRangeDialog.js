import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import { isDay } from '../../utils/dayRange';
import DateInput from '../answers/DateInput';
import Button from '../Button';
import Dialog from '../Dialog';
import Field from '../Field';

const daysAgo = (count) => formatISO(addDays(Date.now(), -count), { representation: 'date' });

const SHORTCUTS = {
  'responses.allDates': () => ({ from: undefined, to: undefined }),
  'responses.today': () => ({ from: daysAgo(0), to: daysAgo(0) }),
  'responses.yesterday': () => ({ from: daysAgo(1), to: daysAgo(1) }),
  'responses.lastWeek': () => ({ from: daysAgo(6), to: daysAgo(0) }),
};

const LABELS = { from: 'responses.firstDay', to: 'responses.lastDay' };

function problemsWith({ from, to }) {
  if (from && !isDay(from)) return { from: 'responses.badDay' };
  if (to && !isDay(to)) return { to: 'responses.badDay' };
  return from && to && to < from ? { to: 'responses.endsTooSoon' } : null;
}

export default function DateRangeDialog({ from, to, onChoose, onClose }) {
  const { t } = useTranslator();
  const [range, setRange] = useState({ from, to });
  const [hasTried, setHasTried] = useState(false);
  const problems = problemsWith(range);
  const apply = () => (problems ? setHasTried(true) : onChoose(range));

  return (
    <Dialog
      title={t('responses.received')}
      width={540}
      onClose={onClose}
      actions={<Button title={t('responses.apply')} onPress={apply} />}
    >
      <View style={shared.wrap}>
        {Object.entries(SHORTCUTS).map(([key, days]) => (
          <Button key={key} variant="secondary" title={t(key)} onPress={() => onChoose(days())} />
        ))}
      </View>
      {Object.entries(LABELS).map(([end, label]) => {
        const problem = hasTried && problems?.[end];
        return (
          <Field key={end} label={t(label)} error={problem && t(problem)}>
            <DateInput
              label={t(label)}
              value={range[end] ?? ''}
              invalid={Boolean(problem)}
              onChange={(text) => setRange({ ...range, [end]: text || undefined })}
              onSubmit={apply}
            />
          </Field>
        );
      })}
    </Dialog>
  );
}
