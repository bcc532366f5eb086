import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../../stores/media/scope';
import { useTranslator } from '../../stores/settings';
import Button from '../Button';
import Loaded from '../Loaded';

// Opening a response should not spend someone's mobile data on its videos.
const FETCHED_UNASKED_BYTES = 2_000_000;

/** Finds the file of a question `type`, here or on the server, and shows `<Viewer uri name>`. */
export default function StoredFile({ media, type, Viewer }) {
  const { t, formatBytes } = useTranslator();
  const [isAskedFor, setAskedFor] = useState(false);
  const localOnly = media.bytes > FETCHED_UNASKED_BYTES && !isAskedFor;
  return (
    <View style={styles.file}>
      <Loaded state={useMediaUrl(media, { localOnly })}>
        {(uri) =>
          uri ? (
            <Viewer uri={uri} name={t(`questionTypes.${type}.name`)} />
          ) : (
            <Button
              variant="secondary"
              icon="cloud-download-outline"
              title={t('capture.load', { size: formatBytes(media.bytes) })}
              onPress={() => setAskedFor(true)}
            />
          )
        }
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({ file: { width: '100%', maxWidth: 480 } });
