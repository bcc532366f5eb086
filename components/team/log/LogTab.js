import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../../stores/settings';
import { useAuditLog } from '../../../stores/team/useAuditLog';
import { shared, space } from '../../../theme';
import Button from '../../Button';
import DataTable from '../../DataTable';
import ErrorNotice from '../../ErrorNotice';
import Loaded from '../../Loaded';
import Screen from '../../Screen';
import Text from '../../Text';
import { useIsWide } from '../../useIsWide';
import PersonName from '../PersonName';
import { describeEntry } from './describeEntry';

function Deed({ entry, isWide }) {
  const { t } = useTranslator();
  const [isOpen, setIsOpen] = useState(false);
  const [brief, whole] = [describeEntry(entry, t), describeEntry(entry, t, Infinity)];
  return (
    <View style={isWide ? shared.row : styles.start}>
      <Text style={[isWide && shared.fill, styles.deed]}>{isOpen ? whole : brief}</Text>
      {!isOpen && brief !== whole && (
        <Button variant="link" title={t('team.log.showAll')} onPress={() => setIsOpen(true)} />
      )}
    </View>
  );
}

export default function LogTab({ team }) {
  const { t, formatMoment } = useTranslator();
  const log = useAuditLog();
  const isWide = useIsWide();

  const when = ({ created_at }) => <Text variant="small">{formatMoment(created_at)}</Text>;
  // Members choose their own names, so the address says who it was.
  const who = ({ actor_id, actor_name: name }) => (
    <PersonName person={{ name, email: team.people.find(({ id }) => id === actor_id)?.email }} />
  );
  const what = (entry) => <Deed entry={entry} isWide={isWide} />;
  const allThree = (entry) => (
    <View style={styles.deed}>
      {what(entry)}
      {who(entry)}
      {when(entry)}
    </View>
  );
  const columns = isWide
    ? [
        { key: 'what', title: t('team.log.what'), width: 280, render: what },
        { key: 'who', title: t('team.log.who'), width: 220, grow: 0, render: who },
        { key: 'when', title: t('team.log.when'), width: 180, grow: 0, render: when },
      ]
    : [{ key: 'what', title: t('team.log.what'), render: allThree }];

  return (
    <Screen wide scroll={false}>
      <Loaded state={log}>
        {(entries) => (
          <DataTable
            label={t('team.tabs.log')}
            rows={entries}
            rowKey={({ id }) => id}
            onEndReached={log.older.run}
            onEndReachedThreshold={1}
            columns={columns}
          />
        )}
      </Loaded>
      <ErrorNotice error={log.older.error} onRetry={log.older.run} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  deed: { paddingVertical: space.xs },
});
