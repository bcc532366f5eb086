import { useNavigation } from '@react-navigation/native';
import { useTranslator } from '../../stores/settings';
import Card from '../Card';
import BackupButton from '../recovery/BackupButton';
import CardButton from './CardButton';
import RecordName from './RecordName';
import SubmissionStatus from './SubmissionStatus';

export default function OutboxItem({ item }) {
  const { t, formatMoment } = useTranslator();
  const navigation = useNavigation();
  return (
    <Card role="article">
      <CardButton onPress={() => navigation.navigate('LocalSubmission', { submissionId: item.id })}>
        <RecordName
          record={item}
          detail={t('outbox.finalizedAt', { time: formatMoment(item.finalized_at) })}
        />
      </CardButton>
      <SubmissionStatus item={item} />
      {item.status === 'failed' && <BackupButton id={item.id} />}
    </Card>
  );
}
