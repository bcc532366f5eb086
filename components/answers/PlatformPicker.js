import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { reportError } from '../../stores/feedback';
import { useTranslator } from '../../stores/settings';
import { isDark } from '../../theme';
import Button from '../Button';
import Dialog from '../Dialog';
import IconButton from '../IconButton';

// The picker runs in UTC, where no change of zone or daylight saving can move a value.
const ZONE = 'UTC';
const MODES = {
  date: { pattern: 'yyyy-MM-dd', start: 0, toDate: (text) => new Date(`${text}T12:00:00Z`) },
  time: { pattern: 'HH:mm', start: 11, toDate: (text) => new Date(`2000-01-01T${text}:00Z`) },
};

/** A button that opens the system's calendar or clock, by `mode`: 'date' or 'time'. */
export default function PlatformPicker({ mode, icon, label, value, onPick }) {
  const { t, language } = useTranslator();
  const [wheels, setWheels] = useState(null);
  const { pattern, start, toDate } = MODES[mode];

  function pick(date) {
    setWheels(null);
    onPick(date.toISOString().slice(start, start + pattern.length));
  }

  function open() {
    Keyboard.dismiss();
    const isWhole = !Number.isNaN(toDate(value).getTime());
    const initial = toDate(isWhole ? value : lightFormat(new Date(), pattern));
    if (Platform.OS === 'ios') return setWheels(initial);
    return DateTimePickerAndroid.open({
      mode,
      value: initial,
      timeZoneName: ZONE,
      is24Hour: true,
      onValueChange: (_, date) => pick(date),
      onError: reportError,
    });
  }

  return (
    <>
      <IconButton icon={icon} label={label} onPress={open} />
      {wheels && (
        <Dialog
          title={label}
          scroll={false}
          onClose={() => setWheels(null)}
          actions={<Button title={t('common.done')} onPress={() => pick(wheels)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={wheels}
            timeZoneName={ZONE}
            locale={language}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_, date) => setWheels(date)}
            style={styles.wheels}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
