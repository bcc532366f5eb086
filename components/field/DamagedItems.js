import { View } from 'react-native';
import { confirm, reportError } from '../../stores/feedback';
import { useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import Badge from '../Badge';
import Button from '../Button';
import Card from '../Card';
import BackupButton from '../recovery/BackupButton';
import Text from '../Text';
import RecordName from './RecordName';

function DamagedItem({ item }) {
  const { t } = useTranslator();
  const workspace = useField((state) => state.workspace);
  const isJustNewer = item.code === 'newer_format';

  async function discard() {
    const question = { title: t('outbox.deleteDamaged'), body: t('outbox.deleteDamagedBody') };
    if (await confirm({ ...question, action: t('common.delete'), danger: true }))
      await workspace.damaged.discard(item.id).catch(reportError);
  }

  return (
    <Card role="article">
      <View>
        <RecordName record={item} detail={t(`outbox.kinds.${item.kind}`)} />
      </View>
      <Badge tone="danger" icon="warning" text={t('outbox.status.damaged')} />
      <Text>{t(isJustNewer ? 'errors.newer_format' : 'outbox.damagedBody')}</Text>
      <BackupButton id={item.id} />
      {!isJustNewer && <Button variant="danger" title={t('common.delete')} onPress={discard} />}
    </Card>
  );
}

/** The records that cannot be read: all of them, or one survey's. */
export default function DamagedItems({ surveyId }) {
  return useField((state) => state.damaged)
    .filter(({ survey_id }) => !surveyId || survey_id === surveyId)
    .map((item) => <DamagedItem key={item.id} item={item} />);
}
