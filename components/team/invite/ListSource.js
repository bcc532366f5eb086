import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../../stores/settings';
import { shared } from '../../../theme';
import Button from '../../Button';
import Card from '../../Card';
import ErrorNotice from '../../ErrorNotice';
import Icon from '../../Icon';
import IconButton from '../../IconButton';
import Text from '../../Text';
import TextField from '../../TextField';

/** Where the list comes from: pasted text, or a file in its place. */
export default function ListSource({ draft: { text, file }, list: { change, picking, sending } }) {
  const { t } = useTranslator();
  if (file) {
    return (
      <Card>
        <View style={shared.row}>
          <Icon name="document-text-outline" />
          <Text variant="strong" style={shared.fill}>
            {file.name}
          </Text>
          <IconButton
            icon="close"
            label={t('team.invite.dropFile')}
            disabled={sending.busy}
            onPress={() => change({ file: null })}
          />
        </View>
      </Card>
    );
  }
  return (
    <Card>
      <TextField
        multiline
        label={t('team.invite.people')}
        placeholder={t('team.invite.placeholder')}
        autoCapitalize="none"
        autoCorrect={false}
        readOnly={sending.busy}
        value={text}
        onChangeText={(typed) => change({ text: typed })}
        inputStyle={styles.text}
      />
      <Button
        variant="secondary"
        icon="cloud-upload-outline"
        title={t('team.invite.upload')}
        busy={picking.busy}
        disabled={sending.busy}
        onPress={picking.run}
      />
      <ErrorNotice error={picking.error} />
    </Card>
  );
}

// On a phone the field would otherwise grow with a list of thousands.
const styles = StyleSheet.create({ text: { height: 136 } });
