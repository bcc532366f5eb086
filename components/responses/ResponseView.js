import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasPlace } from '../../map/geo';
import { flagsOf, nameOfResponse } from '../../stores/responses/submissionFacts';
import { useForms } from '../../stores/responses/useForms';
import { useTranslator } from '../../stores/settings';
import { useMemberNames } from '../../stores/useMemberNames';
import { shared, space } from '../../theme';
import Button from '../Button';
import Loaded from '../Loaded';
import PinMap from '../map/PinMap';
import Notice from '../Notice';
import Text from '../Text';
import { useIsWide } from '../useIsWide';
import EditHistory from './EditHistory';
import OtherVisits from './OtherVisits';
import ResponseAnswers from './ResponseAnswers';
import ResponseFacts from './ResponseFacts';

export default function ResponseView({ submission, linkedFileId }) {
  const { t } = useTranslator();
  const { nameOf } = useMemberNames();
  const isWide = useIsWide();
  const [copy, setCopy] = useState(null);
  const shown = copy && copy.hash !== submission.hash ? copy : submission;
  const { forms, error, retry } = useForms(submission.survey_id, [shown.version]);
  const form = forms.get(shown.version);
  const { lat, lon, accuracy_m } = shown;

  return (
    <View style={[styles.page, isWide && styles.beside]}>
      <View style={[shared.stack, isWide && shared.fill]}>
        <Text variant="title">{nameOfResponse(shown)}</Text>
        {shown !== submission && (
          <Notice text={t('responses.otherCopy')}>
            <Button
              variant="secondary"
              title={t('responses.showCounted')}
              onPress={() => setCopy(null)}
            />
          </Notice>
        )}
        {flagsOf(shown, form).map((flag) => (
          <Notice key={flag} tone="warning" icon="flag" text={t(`responses.flags.${flag}`)} />
        ))}
        <Loaded state={{ loading: !form, error, retry }}>
          {() => <ResponseAnswers submission={shown} form={form} linkedFileId={linkedFileId} />}
        </Loaded>
      </View>
      <View style={[shared.stack, isWide && styles.side]}>
        {hasPlace(shown) && <PinMap point={{ lat, lon, accuracy_m }} />}
        <ResponseFacts submission={shown} nameOf={nameOf} />
        {submission.entity_id && <OtherVisits submission={submission} nameOf={nameOf} />}
        <EditHistory submission={submission} shown={shown} onShow={setCopy} nameOf={nameOf} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 1100, alignSelf: 'center', gap: space.lg },
  beside: { flexDirection: 'row' },
  side: { width: 360 },
});
