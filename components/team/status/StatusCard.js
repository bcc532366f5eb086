import { StyleSheet, View } from 'react-native';
import { SILENT_DAYS, surveysAssignedTo } from '../../../models/roster';
import { useTranslator } from '../../../stores/settings';
import { shared, space } from '../../../theme';
import Badge from '../../Badge';
import Card from '../../Card';
import Text from '../../Text';
import { useIsWide } from '../../useIsWide';
import PersonName from '../PersonName';
import DeviceReport from './DeviceReport';
import SurveyProgress from './SurveyProgress';

const SURVEYS_SHOWN = 5;

export default function StatusCard({ member, report, silentDays, surveys }) {
  const { t } = useTranslator();
  const wide = useIsWide();
  const assigned = surveysAssignedTo(member, surveys);
  const shown = assigned.slice(0, SURVEYS_SHOWN);
  const part = [styles.part, wide && shared.fill];

  return (
    <Card role="group" aria-label={member.name} style={wide && styles.beside}>
      <View style={[styles.part, wide && styles.who]}>
        <PersonName person={member} />
        {silentDays >= SILENT_DAYS && (
          <Badge
            tone="warning"
            icon="warning"
            text={t('team.status.silent', { days: silentDays })}
          />
        )}
      </View>
      <View style={part}>
        {report?.devices.map((device) => (
          <DeviceReport key={device.doc_id} device={device} surveys={shown} />
        )) ?? <Text color="muted">{t('team.status.noReport')}</Text>}
      </View>
      <View style={part}>
        {assigned.length ? (
          <SurveyProgress member={member} report={report} surveys={shown} />
        ) : (
          <Text color="muted">{t('team.status.noSurvey')}</Text>
        )}
        {assigned.length > shown.length && (
          <Text variant="small" color="muted">
            {t('team.status.moreSurveys', { more: assigned.length - shown.length })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: space.xl },
  part: { gap: space.sm },
  who: { width: '22%' },
});
