import { RefreshControl } from 'react-native';
import { syncNow } from '../../stores/field';
import { useAction } from '../../stores/useAction';

/** A list's `refreshControl`. On Android the list passes itself in as children. */
export default function PullToSync(props) {
  const { run, busy } = useAction(syncNow);
  return <RefreshControl {...props} refreshing={busy} onRefresh={run} />;
}
