import { useState } from 'react';
import { joinCodesOf } from '../../../functions/contract/queries/team.js';
import { useTranslator } from '../../../stores/settings';
import { useOrgDocs } from '../../../stores/team/useTeam';
import Button from '../../Button';
import Loaded from '../../Loaded';
import Screen from '../../Screen';
import Text from '../../Text';
import SideBySide from '../SideBySide';
import CodeCard from './CodeCard';
import NewCodeDialog from './NewCodeDialog';
import WaitingList from './WaitingList';

const inOrderMade = (docs) =>
  [...docs].sort((a, b) => a.created_at.toMillis() - b.created_at.toMillis());

export default function CodesTab({ team }) {
  const { t } = useTranslator();
  const codes = useOrgDocs(joinCodesOf);
  const [isCreating, setIsCreating] = useState(false);

  const side = (
    <>
      <Button
        variant={team.requests.length ? 'secondary' : 'primary'}
        icon="qr-code-outline"
        title={t('team.codes.new')}
        onPress={() => setIsCreating(true)}
      />
      <Loaded state={codes}>
        {(docs) =>
          docs.length ? (
            inOrderMade(docs)
              .reverse()
              .map((joinCode) => <CodeCard key={joinCode.code} joinCode={joinCode} team={team} />)
          ) : (
            <Text color="muted">{t('team.codes.about')}</Text>
          )
        }
      </Loaded>
    </>
  );

  return (
    <Screen wide>
      <SideBySide side={side} tableFirst={team.requests.length > 0}>
        <WaitingList requests={inOrderMade(team.requests)} />
      </SideBySide>
      {isCreating && <NewCodeDialog surveys={team.surveys} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
