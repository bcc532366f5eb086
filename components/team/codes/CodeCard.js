import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { config } from '../../../device/config';
import { joinLink, showJoinCode, stateOfCode } from '../../../functions/contract/joinCode.js';
import { confirm, reportError, toast } from '../../../stores/feedback';
import { useTranslator } from '../../../stores/settings';
import { revokeJoinCode } from '../../../stores/team/actions';
import { useAction } from '../../../stores/useAction';
import { shared, space } from '../../../theme';
import Badge from '../../Badge';
import Button from '../../Button';
import Card from '../../Card';
import Dialog from '../../Dialog';
import ErrorNotice from '../../ErrorNotice';
import Text from '../../Text';
import { shortList } from '../shortList';
import CodeFace from './CodeFace';

function OpenCode({ code, children }) {
  const { t } = useTranslator();
  const { width, height } = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const link = joinLink(config.webUrl, code);
  const largeSize = Math.min(0.8 * width, 0.6 * height);

  const revoking = useAction(async () => {
    const action = t('team.codes.revoke');
    const question = { title: showJoinCode(code), body: t('team.codes.revokeBody'), action };
    if (await confirm({ ...question, danger: true })) await revokeJoinCode(code);
  });

  async function copyLink() {
    if (await setStringAsync(link)) toast(t('team.codes.copied'));
    else toast(t('team.codes.notCopied'), 'warning');
  }

  return (
    <Card>
      <CodeFace code={code} link={link} size={200} />
      {children}
      <View style={shared.wrap}>
        <Button
          variant="link"
          title={t('team.codes.enlarge')}
          onPress={() => setIsEnlarged(true)}
        />
        <Button
          variant="link"
          title={t('team.codes.copy')}
          onPress={() => copyLink().catch(reportError)}
        />
        <Button variant="danger" title={t('team.codes.revoke')} onPress={revoking.run} />
      </View>
      <ErrorNotice error={revoking.error} />
      {isEnlarged && (
        <Dialog
          title={t('team.codes.scanToJoin')}
          width={largeSize + 4 * space.xl}
          onClose={() => setIsEnlarged(false)}
        >
          <CodeFace code={code} link={link} size={largeSize} />
        </Dialog>
      )}
    </Card>
  );
}

export default function CodeCard({ joinCode, team: { surveys, now } }) {
  const { t, formatMoment } = useTranslator();
  const { code, survey_ids, seats_taken, max_uses, expires_at } = joinCode;
  const state = stateOfCode(joinCode, now);
  const used = t('team.codes.used', { used: seats_taken.length, most: max_uses });

  if (state !== 'open') {
    return (
      <Card style={shared.wrap}>
        <Text variant="strong">{showJoinCode(code)}</Text>
        <Badge text={t(`team.codes.states.${state}`)} />
        <Text variant="small">{used}</Text>
      </Card>
    );
  }
  const titles = surveys.filter(({ id }) => survey_ids.includes(id)).map(({ title }) => title);
  return (
    <OpenCode code={code}>
      <Text variant="small">
        {`${used} · ${t('team.codes.until', { when: formatMoment(expires_at) })}`}
      </Text>
      {titles.length > 0 && <Text variant="small">{shortList(titles, t)}</Text>}
    </OpenCode>
  );
}
