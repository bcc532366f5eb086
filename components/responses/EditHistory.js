import { View } from 'react-native';
import { useOtherCopies } from '../../stores/responses/useSubmission';
import { useTranslator } from '../../stores/settings';
import { shared } from '../../theme';
import Button from '../Button';
import Card from '../Card';
import Loaded from '../Loaded';
import Text from '../Text';

const byArrival = (a, b) => a.synced_at.toMillis() - b.synced_at.toMillis();

/** Each content that came under the submission's id, oldest first. `shown` is the one on screen. */
export default function EditHistory({ submission, shown, onShow, nameOf }) {
  const { t, formatMoment } = useTranslator();
  const otherCopies = useOtherCopies(submission);

  function describe({ hash, member_id, recovered_by }) {
    if (recovered_by) return t('responses.recoveredBy', { name: nameOf(recovered_by) });
    const name = nameOf(member_id);
    return t(hash === submission.hash ? 'responses.sentBy' : 'responses.sentAgainBy', { name });
  }

  const entry = (copy) => (
    <View key={copy.hash} style={shared.row}>
      <View style={shared.fill}>
        <Text variant="small" color="muted">
          {formatMoment(copy.synced_at)}
        </Text>
        <Text>{describe(copy)}</Text>
      </View>
      {copy.hash !== shown.hash && (
        <Button variant="link" title={t('responses.show')} onPress={() => onShow(copy)} />
      )}
    </View>
  );

  return (
    <Card role="region" aria-label={t('responses.history')}>
      <Text variant="heading">{t('responses.history')}</Text>
      <Loaded state={otherCopies}>
        {(others) => (
          <>
            {[...others, submission].sort(byArrival).map(entry)}
            {others.length === 0 && <Text color="muted">{t('responses.neverChanged')}</Text>}
          </>
        )}
      </Loaded>
    </Card>
  );
}
