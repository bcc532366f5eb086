import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import OrgCounts from '../../components/org/OrgCounts';
import RenameCard from '../../components/org/RenameCard';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { STAFF } from '../../functions/contract/roles.js';
import { isAllowed } from '../../navigation/access';
import { ROUTES } from '../../navigation/routes';
import { confirm } from '../../stores/feedback';
import { useField } from '../../stores/field';
import { useMember } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import { leaveOrg, renameOrg, renameSelf } from '../../stores/team/org';
import { useAction } from '../../stores/useAction';

export default function Org({ navigation }) {
  const { t } = useTranslator();
  const member = useMember();
  const { org_name, name, role } = member;
  const count = useField((state) => state.unsent);
  const screensBelow = ROUTES.filter(
    (route) => route.path.startsWith('org/') && isAllowed(route, member),
  );

  const leaving = useAction(async () => {
    const body = `${t('account.unsent', { count })} ${t('org.leaveBody')}`;
    const question = { title: t('org.leaveTitle', { org_name }), body, danger: true };
    if (await confirm({ ...question, action: t('org.leave') })) await leaveOrg();
  });

  return (
    <Screen>
      <Text variant="heading">{org_name}</Text>
      {STAFF.includes(role) && <OrgCounts />}
      {role === 'admin' && (
        <RenameCard label={t('account.orgName')} name={org_name} onRename={renameOrg} />
      )}
      <RenameCard
        label={t('account.name')}
        hint={t('org.nameHint', { role: t(`roles.${role}`) })}
        name={name}
        onRename={renameSelf}
      />
      {[...screensBelow, { name: 'Orgs', title: 'org.switch' }].map((route) => (
        <Button
          key={route.name}
          variant="secondary"
          title={t(route.title)}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
      <ErrorNotice error={leaving.error} />
      <Button variant="danger" title={t('org.leave')} onPress={leaving.run} />
    </Screen>
  );
}
