import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import Icon from '../components/Icon';
import Tabs from '../components/Tabs';
import Text from '../components/Text';
import { useIsWide } from '../components/useIsWide';
import { ADMINS, COLLECTORS, STAFF } from '../functions/contract/roles.js';
import { useMember } from '../stores/session';
import { useTranslator } from '../stores/settings';
import { colors, RADIUS, shared, space, TOUCH_TARGET } from '../theme';

// An item is current on every screen whose path starts with its `section`.
const ITEMS = [
  {
    route: 'Surveys',
    section: 'surveys',
    label: 'menu.surveys',
    icon: 'documents-outline',
    roles: STAFF,
  },
  { route: 'Team', section: 'team', label: 'menu.team', icon: 'people-outline', roles: ADMINS },
  { route: 'Org', section: 'org', label: 'menu.org', icon: 'business-outline', roles: STAFF },
  { route: 'Home', label: 'menu.collect', icon: 'clipboard-outline', roles: COLLECTORS },
  { route: 'Settings', label: 'menu.settings', icon: 'settings-outline', roles: STAFF },
];

/** The dashboard's menu: at the side of a wide screen, and above the survey list on a phone. */
export default function MainMenu({ path }) {
  const { t } = useTranslator();
  const member = useMember();
  const navigation = useNavigation();
  const wide = useIsWide();
  const items = ITEMS.filter(({ roles }) => roles.includes(member.role));

  if (!STAFF.includes(member.role)) return null;

  function open(route) {
    navigation.popTo('Surveys');
    navigation.navigate(route);
  }

  if (!wide) {
    const tabs = items.map(({ route, label }) => ({ value: route, label: t(label) }));
    return path === 'surveys' ? <Tabs tabs={tabs} value="Surveys" onChange={open} /> : null;
  }

  return (
    <View role="navigation" aria-label={t('menu.label')} style={styles.menu}>
      <View style={styles.org}>
        <Text variant="strong" numberOfLines={2}>
          {member.org_name}
        </Text>
        <Text
          variant="small"
          color="muted"
          numberOfLines={2}
        >{`${member.name} · ${t(`roles.${member.role}`)}`}</Text>
      </View>
      {items.map(({ route, section, label, icon }) => {
        const current = path.split('/')[0] === section;
        return (
          <Pressable
            key={route}
            role="button"
            aria-current={current ? 'page' : undefined}
            onPress={() => open(route)}
            style={({ pressed }) => [
              shared.row,
              styles.item,
              current && styles.current,
              pressed && shared.pressed,
            ]}
          >
            <Icon name={icon} />
            <Text variant={current ? 'strong' : 'body'} style={shared.shrink}>
              {t(label)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    width: 208,
    gap: space.xs,
    padding: space.sm,
    borderEndWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  org: { padding: space.md },
  item: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md, borderRadius: RADIUS },
  current: { backgroundColor: colors.accentSoft },
});
