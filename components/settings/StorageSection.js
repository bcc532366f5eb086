import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../functions/engine/limits.js';
import { useTranslator } from '../../stores/settings';
import { useStorage } from '../../stores/useStorage';
import { shared } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import Loaded from '../Loaded';
import Notice from '../Notice';
import Text from '../Text';

function Amount({ label, bytes, variant }) {
  const { formatBytes } = useTranslator();
  return (
    <View role="listitem" style={[shared.wrap, styles.amount]}>
      <Text variant={variant} style={shared.shrink}>
        {label}
      </Text>
      <Text variant={variant}>{formatBytes(bytes)}</Text>
    </View>
  );
}

export default function StorageSection() {
  const { t } = useTranslator();
  const { use, clearing } = useStorage();
  return (
    <Card>
      <Text variant="heading">{t('storage.title')}</Text>
      <Loaded state={use}>
        {({ kinds, parts, free }) => (
          <>
            <View role="list">
              {Object.entries(kinds).map(([kind, bytes]) => (
                <Amount key={kind} label={t(`storage.kinds.${kind}`)} bytes={bytes} />
              ))}
              {parts.map(([part, bytes]) => (
                <Amount key={part} label={t(`field.parts.${part}`)} bytes={bytes} />
              ))}
              <Amount variant="strong" label={t('storage.free')} bytes={free} />
            </View>
            {free < LIMITS.lowStorageBytes && <Notice tone="warning" text={t('storage.low')} />}
            <Button
              variant="secondary"
              icon="trash-outline"
              title={t('storage.clear')}
              disabled={kinds.syncedMedia === 0}
              busy={clearing.busy}
              onPress={clearing.run}
            />
          </>
        )}
      </Loaded>
      <ErrorNotice error={clearing.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  amount: { justifyContent: 'space-between', paddingVertical: 2 },
});
