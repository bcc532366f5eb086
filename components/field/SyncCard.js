import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../stores/connection';
import { syncNow, useField } from '../../stores/field';
import { useMember, useSession } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import { isLinkError } from '../../sync/retries';
import { shared, space } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import Notice from '../Notice';
import Text from '../Text';
import { useTextScale } from '../useTextScale';

// With less room than this beside it, the button goes below the words.
const WORDS_WIDTH = 120;

function Problem() {
  const { t, describeError } = useTranslator();
  const problem = useField((state) => state.problem);
  const online = useOnline();
  const needsPassword = useSession((state) => state.needsPassword);
  if (!problem) return null;
  if (needsPassword) return <Notice tone="warning" text={t('refusals.signed_out')} />;
  if (!isLinkError(problem)) return <Notice tone="danger" text={describeError(problem)} />;
  return online ? <Notice tone="warning" text={t('field.unreachable')} /> : null;
}

/** The unsent count, the last sync, the Sync button and whatever stands in its way. */
export default function SyncCard() {
  const { t, formatMoment } = useTranslator();
  const count = useField((state) => state.unsent);
  const lastSync = useField((state) => state.lastSync);
  const syncing = useField((state) => state.syncing);
  const isActive = useMember()?.status === 'active';
  const textScale = useTextScale();

  return (
    <Card style={styles.card}>
      <View style={shared.wrap}>
        <View role="status" style={[styles.words, { flexBasis: WORDS_WIDTH * textScale }]}>
          <Text variant="strong">{count ? t('field.unsent', { count }) : t('field.allSent')}</Text>
          <Text variant="small" color="muted">
            {lastSync
              ? t('field.lastSync', { time: formatMoment(lastSync) })
              : t('field.neverSynced')}
          </Text>
        </View>
        <Button
          variant="secondary"
          icon={syncing ? 'hourglass-outline' : 'sync'}
          title={t('field.sync')}
          aria-busy={syncing}
          disabled={!isActive}
          onPress={syncNow}
          style={styles.button}
        />
      </View>
      <Problem />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  words: { flexGrow: 1, flexShrink: 1 },
  button: { paddingHorizontal: space.md },
});
