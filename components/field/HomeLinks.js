import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import { BAR_TEXT_SCALE, RADIUS, shared, space, TOUCH_TARGET } from '../../theme';
import Icon from '../Icon';
import Text from '../Text';

function Link({ route, icon, title, color }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(route)}
      style={({ pressed }) => [styles.link, pressed && shared.pressed]}
    >
      <Icon name={icon} size={24} color={color} />
      <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {title}
      </Text>
    </Pressable>
  );
}

export default function HomeLinks() {
  const { t } = useTranslator();
  const hasFailures = useField(({ outbox }) => outbox.some(({ error }) => error));
  return (
    <View role="navigation" aria-label={t('menu.collect')} style={styles.links}>
      <Link
        route="Outbox"
        title={t('outbox.title')}
        icon={hasFailures ? 'alert-circle' : 'cloud-upload-outline'}
        color={hasFailures ? 'danger' : 'text'}
      />
      <Link route="Map" title={t('field.map')} icon="map-outline" />
      <Link route="Settings" title={t('menu.settings')} icon="settings-outline" />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row' },
  link: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: RADIUS,
  },
});
