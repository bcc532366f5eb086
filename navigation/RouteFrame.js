import { useFocusEffect } from '@react-navigation/native';
import { Suspense, useCallback, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import PasswordPrompt from '../components/account/PasswordPrompt';
import CrashBoundary from '../components/CrashBoundary';
import Loading from '../components/Loading';
import OfflineBanner from '../components/OfflineBanner';
import Screen from '../components/Screen';
import { useIsWide } from '../components/useIsWide';
import { isExpired } from '../models/session';
import Expired from '../screens/account/Expired';
import Unavailable from '../screens/account/Unavailable';
import { memberOf, useSession } from '../stores/session';
import { useTranslator } from '../stores/settings';
import { shared } from '../theme';
import { isAllowed } from './access';
import MainMenu from './MainMenu';

/** The time, read again whenever the screen comes into view, unless it is `frozen`. */
function useArrivalTime(frozen) {
  const [now, setNow] = useState(Date.now);
  const readClock = useCallback(() => setNow(Date.now()), []);
  useFocusEffect(
    useCallback(() => {
      if (frozen) return undefined;
      readClock();
      const subscription = AppState.addEventListener('change', readClock);
      return () => subscription.remove();
    }, [frozen, readClock]),
  );
  return [now, readClock];
}

/** What stands around every screen: the checks on role and sign-in, the menu, the crash screen. */
export default function RouteFrame({ definition, ...props }) {
  const { component: Content, access, dashboard, uninterrupted } = definition;
  const { t } = useTranslator();
  const { session, needsPassword } = useSession();
  const wide = useIsWide();
  const [now, readClock] = useArrivalTime(uninterrupted);
  const [memberOnArrival] = useState(memberOf(session));

  if (session && isExpired(session, now)) return <Expired now={now} onCheckAgain={readClock} />;
  if (!isAllowed(definition, uninterrupted ? memberOnArrival : memberOf(session)))
    return <Unavailable {...props} />;

  const worksOffline = Array.isArray(access) && !dashboard;
  return (
    <View style={[shared.fill, wide && styles.beside]}>
      {dashboard && <MainMenu path={definition.path} />}
      <View role="main" style={shared.fill}>
        {/* An interview has its own mark for being saved, and needs the room. */}
        {session && !uninterrupted && (
          <OfflineBanner
            text={t(worksOffline ? 'common.offlineField' : 'common.offlineDashboard')}
          />
        )}
        <CrashBoundary>
          <Suspense fallback={<Loading />}>
            {dashboard && needsPassword ? (
              <Screen>
                <PasswordPrompt />
              </Screen>
            ) : (
              <Content {...props} />
            )}
          </Suspense>
        </CrashBoundary>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ beside: { flexDirection: 'row' } });
