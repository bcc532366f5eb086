import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../stores/media/usePermission';
import { useLoad } from '../../stores/useLoad';
import { shared, space } from '../../theme';
import ErrorNotice from '../ErrorNotice';
import PermissionNeeded from './PermissionNeeded';

/** Asks at once for the access that a mode of capture needs, and shows its children once given. */
export default function PermissionGate({ mode, children }) {
  const { granted, denied, ask } = usePermission(mode);
  const asking = useLoad(ask);
  // A browser that was told "only this time" goes on saying that it has yet to ask.
  if (granted || (asking.data && !denied)) return children;
  return (
    <View style={[shared.column, styles.padded]}>
      {denied && <PermissionNeeded kind={denied} onRetry={asking.retry} />}
      <ErrorNotice error={asking.error} onRetry={asking.retry} />
    </View>
  );
}

const styles = StyleSheet.create({ padded: { padding: space.lg } });
