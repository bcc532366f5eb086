import { View } from 'react-native';
import { useTranslator } from '../../../stores/settings';
import { shared } from '../../../theme';
import Badge from '../../Badge';

export default function Tally({ list: { rows, fresh, faults } }) {
  const { t } = useTranslator();
  if (!rows.length) return null;
  const known = rows.length - fresh.length - faults.length;
  return (
    <View role="status" style={shared.wrap}>
      <Badge tone="success" text={t('team.invite.fresh', { number: fresh.length })} />
      {known > 0 && <Badge text={t('team.invite.known', { number: known })} />}
      {faults.length > 0 && (
        <Badge tone="danger" text={t('team.invite.faults', { count: faults.length })} />
      )}
    </View>
  );
}
