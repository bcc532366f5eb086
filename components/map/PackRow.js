import { StyleSheet, View } from 'react-native';
import { confirm } from '../../stores/feedback';
import { deletePack, setPackPaused } from '../../stores/map/packs';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import { colors, shared, space } from '../../theme';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import IconButton from '../IconButton';
import ProgressBar from '../ProgressBar';
import Text from '../Text';

// The button that each state offers. All but Pause set the download going.
const ACTIONS = {
  downloading: 'packs.pause',
  waiting: 'packs.pause',
  paused: 'packs.resume',
  absent: 'packs.download',
  failed: 'common.retry',
};

function stateOf({ fetched_at, paused, done, downloading, error }) {
  if (fetched_at) return 'ready';
  if (paused) return done ? 'paused' : 'absent';
  if (error) return 'failed';
  return downloading ? 'downloading' : 'waiting';
}

export default function PackRow({ pack }) {
  const { t, formatBytes, formatDay } = useTranslator();
  const { name, file, area, survey_id, done, total, bytes, fetched_at } = pack;
  const state = stateOf(pack);
  const toggling = useAction(() => setPackPaused(pack, ACTIONS[state] === 'packs.pause'));
  const deleting = useAction(async () => {
    const question = { title: t('packs.delete', { name }), body: t('packs.deleteBody') };
    if (await confirm({ ...question, action: t('common.delete'), danger: true }))
      await deletePack(pack);
  });

  const source = file
    ? file.name
    : t('packs.fromMapbox', {
        style: t(`region.styles.${area.mapbox.style}`),
        zoom: area.mapbox.max_zoom,
      });
  const figures = {
    size: formatBytes(bytes),
    percent: Math.floor((100 * done) / total),
    day: fetched_at && formatDay(fetched_at),
  };

  return (
    <View role="listitem" style={styles.pack}>
      <View style={shared.row}>
        <View style={shared.fill}>
          <Text variant="strong">{name}</Text>
          <Text variant="small" color="muted">
            {source}
          </Text>
          <Text variant="small" color={state === 'ready' ? 'success' : 'text'}>
            {t(`packs.states.${state}`, figures)}
          </Text>
        </View>
        {!(survey_id && state === 'absent') && (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('packs.delete', { name })}
            disabled={deleting.busy}
            onPress={deleting.run}
          />
        )}
      </View>
      {!['ready', 'absent'].includes(state) && <ProgressBar progress={done / total} label={name} />}
      <ErrorNotice error={deleting.error ?? toggling.error ?? (state === 'failed' && pack.error)} />
      {state !== 'ready' && (
        <Button variant="secondary" title={t(ACTIONS[state])} onPress={toggling.run} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pack: {
    gap: space.sm,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
