import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../functions/engine/limits.js';
import { useTranslator } from '../../../stores/settings';
import { shared, space } from '../../../theme';
import Badge from '../../Badge';
import Icon from '../../Icon';
import Text from '../../Text';

const ICONS = new Map([
  ['android', 'logo-android'],
  ['ios', 'logo-apple'],
  ['web', 'globe-outline'],
]);

const alarm = (isRaised, tone = 'warning') => isRaised && { tone, icon: 'warning' };

/** What one device last said of itself, and when. */
export default function DeviceReport({ device, surveys }) {
  const { t, formatMoment, formatBytes } = useTranslator();
  const { platform, drafts = 0, unsent = 0, failed = 0, free_bytes, versions = {} } = device;
  const kind = ICONS.has(platform) ? platform : 'web';

  function formHeld({ id, title, current_version: latest }) {
    const held = Number.isInteger(versions[id]) ? versions[id] : 0;
    const isBehind = held < latest;
    const state = held ? (isBehind ? 'behind' : 'current') : 'missing';
    return (
      <Text key={id} variant="small" color={isBehind ? 'warning' : 'muted'}>
        {t(`team.status.form.${state}`, { title, held, latest })}
      </Text>
    );
  }

  return (
    <View style={styles.report}>
      <View style={shared.row}>
        <Icon name={ICONS.get(kind)} size={18} />
        <Text variant="label" style={shared.shrink}>
          {t('team.status.reported', {
            device: t(`team.status.platforms.${kind}`),
            when: formatMoment(device.reported_at),
          })}
        </Text>
      </View>
      <View style={[shared.wrap, styles.report]}>
        <Badge text={t('team.status.drafts', { count: drafts })} />
        <Badge text={t('team.status.unsent', { unsent })} tone={unsent ? 'warning' : 'neutral'} />
        <Badge text={t('team.status.failed', { failed })} {...alarm(failed > 0, 'danger')} />
        {free_bytes !== undefined && (
          <Badge
            text={t('team.status.free', { size: formatBytes(free_bytes) })}
            {...alarm(free_bytes < LIMITS.lowStorageBytes)}
          />
        )}
      </View>
      <View>{surveys.map(formHeld)}</View>
    </View>
  );
}

const styles = StyleSheet.create({ report: { gap: space.xs } });
