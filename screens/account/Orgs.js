import { lazy, Suspense, useState } from 'react';
import { v4 as uuid } from 'uuid';
import SignOutButton from '../../components/account/SignOutButton';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { LIMITS } from '../../functions/engine/limits.js';
import { createOrg } from '../../stores/account';
import { useSession } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import { useAction } from '../../stores/useAction';
import { useEnterOrg } from '../../stores/useEnterOrg';

const WaysToJoin = lazy(() => import('../../components/joining/WaysToJoin'));

export default function Orgs() {
  const { t } = useTranslator();
  const { user, org_id, memberships } = useSession((state) => state.session);
  const [newOrgId] = useState(uuid);
  const [name, setName] = useState('');
  const creating = useAction(() => createOrg(newOrgId, name));
  const choosing = useAction(useEnterOrg());

  return (
    <Screen>
      <Text color="muted">{t('account.signedInAs', { email: user.email })}</Text>
      {memberships.length === 0 && <Text>{t('account.noOrgs')}</Text>}
      {memberships.map((member) => (
        <Card
          key={member.org_id}
          complete={member.org_id === org_id}
          onPress={() => choosing.run(member.org_id)}
        >
          <Text variant="strong">{member.org_name ?? t('menu.org')}</Text>
          {member.status === 'active' ? (
            <Badge text={t(`roles.${member.role}`)} />
          ) : (
            <Badge tone="danger" text={t('account.removed')} />
          )}
        </Card>
      ))}
      <ErrorNotice error={choosing.error} />
      <Suspense>
        <WaysToJoin />
      </Suspense>
      <Card>
        <Text variant="heading">{t('account.newOrg')}</Text>
        <TextField
          label={t('account.orgName')}
          maxLength={LIMITS.nameLength}
          value={name}
          onChangeText={setName}
          onSubmitEditing={creating.run}
        />
        <ErrorNotice error={creating.error} />
        <Button
          variant={memberships.length ? 'secondary' : 'primary'}
          title={t('account.createOrg')}
          busy={creating.busy}
          onPress={creating.run}
        />
      </Card>
      <SignOutButton />
    </Screen>
  );
}
