import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import CardList from '../../components/field/CardList';
import DamagedItems from '../../components/field/DamagedItems';
import FieldFrame from '../../components/field/FieldFrame';
import OutboxItem from '../../components/field/OutboxItem';
import PullToSync from '../../components/field/PullToSync';
import SyncCard from '../../components/field/SyncCard';
import Loaded from '../../components/Loaded';
import BackupButton from '../../components/recovery/BackupButton';
import { syncNow, useField } from '../../stores/field';
import { useTranslator } from '../../stores/settings';
import { useSubmissions } from '../../stores/useSubmissions';

const renderItem = ({ item }) => <OutboxItem item={item} />;

function Items() {
  const { t } = useTranslator();
  const submissions = useSubmissions();
  const count = useField(({ outbox }) => outbox.filter(({ error }) => error).length);
  const hasUnsent = useField(({ unsent, damaged }) => unsent + damaged.length > 0);
  return (
    <CardList
      data={submissions.data}
      renderItem={renderItem}
      refreshControl={<PullToSync />}
      ListHeaderComponent={
        <>
          <SyncCard />
          {count > 1 && (
            <Button icon="refresh" title={t('outbox.retryAll', { count })} onPress={syncNow} />
          )}
          {hasUnsent && <BackupButton />}
          <DamagedItems />
        </>
      }
      ListEmptyComponent={
        <Loaded state={submissions}>
          {() => (
            <EmptyState
              icon="cloud-upload-outline"
              title={t('outbox.none')}
              body={t('outbox.noneBody')}
            />
          )}
        </Loaded>
      }
    />
  );
}

export default function Outbox() {
  return (
    <FieldFrame>
      <Items />
    </FieldFrame>
  );
}
