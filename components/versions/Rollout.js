import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ADMINS } from '../../functions/contract/roles.js';
import { useMember } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import { useRollout } from '../../stores/useRollout';
import { colors, shared, space } from '../../theme';
import Badge from '../Badge';
import Button from '../Button';
import Loaded from '../Loaded';
import Notice from '../Notice';
import ProgressBar from '../ProgressBar';
import Paged from '../surveys/Paged';
import Text from '../Text';

function NobodyAssigned({ survey }) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const isAdmin = ADMINS.includes(useMember().role);
  return (
    <Notice tone="warning" text={t(isAdmin ? 'rollout.nobody' : 'rollout.nobodyAskAdmin')}>
      {isAdmin && (
        <Button
          variant="secondary"
          title={t('rollout.assign')}
          onPress={() => navigation.navigate('Team', { tab: 'assignments', surveyId: survey.id })}
        />
      )}
    </Notice>
  );
}

function LateDevice({ device: { name, platform, version, seen_at } }) {
  const { t, formatMoment } = useTranslator();
  const seen = seen_at
    ? t('rollout.seen', { moment: formatMoment(seen_at) })
    : t('rollout.neverSeen');
  return (
    <View role="group" aria-label={name} style={[shared.wrap, styles.device]}>
      <Text style={styles.name}>{name}</Text>
      <Text variant="small" color="muted">
        {platform ? `${seen} · ${platform}` : seen}
      </Text>
      <Badge
        tone="warning"
        text={version ? t('surveys.version', { version }) : t('rollout.noVersion')}
      />
    </View>
  );
}

/** How far the current version has spread. `brief` leaves out the list of who is behind. */
export default function Rollout({ survey, brief }) {
  const { t } = useTranslator();
  return (
    <Loaded state={useRollout(survey)}>
      {({ total, behind }) => {
        if (total === 0) return <NobodyAssigned survey={survey} />;
        const done = total - behind.length;
        const summary = t('rollout.summary', { done, total, version: survey.current_version });
        return (
          <>
            <Text role="status" variant="strong">
              {summary}
            </Text>
            <ProgressBar progress={done / total} label={t('rollout.title')} />
            <Paged items={brief ? [] : behind} size={10}>
              {(device) => <LateDevice key={device.id} device={device} />}
            </Paged>
          </>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  device: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
  name: { flexGrow: 1, flexShrink: 1 },
});
