import SignOutButton from '../../components/account/SignOutButton';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FieldFrame from '../../components/field/FieldFrame';
import MapPacksSection from '../../components/map/MapPacksSection';
import Screen from '../../components/Screen';
import FormLanguageSelect from '../../components/settings/FormLanguageSelect';
import InterfaceLanguageSelect from '../../components/settings/InterfaceLanguageSelect';
import StorageSection from '../../components/settings/StorageSection';
import Text from '../../components/Text';
import { config } from '../../device/config';
import { useMember, useUser } from '../../stores/session';
import { useTranslator } from '../../stores/settings';

export default function Settings({ navigation }) {
  const { t } = useTranslator();
  const user = useUser();
  const member = useMember();
  return (
    <Screen>
      <Card>
        <Text variant="heading">{t('settings.language')}</Text>
        <InterfaceLanguageSelect />
        <FormLanguageSelect />
      </Card>

      <FieldFrame>
        <StorageSection />
        <MapPacksSection />
      </FieldFrame>

      <Card>
        <Text variant="heading">{t('settings.account')}</Text>
        <Text>{t('account.signedInAs', user)}</Text>
        <Text color="muted">
          {[member.org_name, t(`roles.${member.role}`)].filter(Boolean).join(' · ')}
        </Text>
        {member.status === 'active' && (
          <Button
            variant="secondary"
            icon="business-outline"
            title={t('menu.org')}
            onPress={() => navigation.navigate('Org')}
          />
        )}
        <Button
          variant="secondary"
          icon="swap-horizontal"
          title={t('settings.switchOrg')}
          onPress={() => navigation.navigate('Orgs')}
        />
        <SignOutButton />
      </Card>

      <Text variant="small" color="muted">{`${t('common.appName')} ${config.version}`}</Text>
    </Screen>
  );
}
