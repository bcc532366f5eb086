import { StyleSheet, View } from 'react-native';
import { AUTHORS } from '../../functions/contract/roles.js';
import { confirm } from '../../stores/feedback';
import { useMember } from '../../stores/session';
import { useTranslator } from '../../stores/settings';
import { usePublish } from '../../stores/usePublish';
import { readVersion, useHistory } from '../../stores/versions';
import { shared } from '../../theme';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import Loaded from '../Loaded';
import Paged from '../surveys/Paged';
import Text from '../Text';
import MeaningDialog from './MeaningDialog';

function VersionCard({ survey, entry, onPreview, onCompare }) {
  const { t, formatMoment, formatNumber } = useTranslator();
  const isAuthor = AUTHORS.includes(useMember().role);
  const { version } = entry;
  const name = t('surveys.version', { version });
  const isCurrent = version === survey.current_version;
  const counted = (key, count) => t(key, { count, number: formatNumber(count) });
  const restoring = usePublish(survey.id, async () => ({
    definition: (await readVersion(survey.id, version)).definition,
    base_version: survey.current_version,
  }));

  async function restore() {
    const isAgreed = await confirm({
      title: t('versions.restoreTitle', { version }),
      body: t('versions.restoreBody', { version: survey.current_version + 1 }),
      action: t('publish.action'),
    });
    if (isAgreed) await restoring.run();
  }

  return (
    <Card role="group" aria-label={name} complete={isCurrent}>
      <View style={shared.wrap}>
        <View style={styles.facts}>
          <View style={shared.row}>
            <Text variant="strong">{name}</Text>
            {isCurrent && <Badge tone="success" text={t('versions.current')} />}
          </View>
          <Text>
            {`${counted('surveys.responses', entry.responses)} · ${counted('versions.questions', entry.question_count)}`}
          </Text>
          <Text variant="small" color="muted">
            {`${entry.published_by_name} · ${formatMoment(entry.published_at)}`}
          </Text>
        </View>
        {isAuthor && !isCurrent && (
          <Button
            variant="secondary"
            title={t('versions.restore')}
            busy={restoring.busy}
            onPress={restore}
          />
        )}
        <Button
          variant="secondary"
          title={t('builder.preview')}
          onPress={() => onPreview(version)}
        />
        <Button
          variant="secondary"
          title={t('versions.compare')}
          onPress={() => onCompare(version)}
        />
      </View>
      <ErrorNotice error={restoring.error} />
      <MeaningDialog publishing={restoring} />
    </Card>
  );
}

export default function History({ survey, ...actions }) {
  return (
    <Loaded state={useHistory(survey)}>
      {(entries) => (
        <Paged items={entries}>
          {(entry) => (
            <VersionCard key={entry.version} survey={survey} entry={entry} {...actions} />
          )}
        </Paged>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ facts: { flexGrow: 1, flexShrink: 1, flexBasis: 240 } });
