import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ConfirmHost from './components/ConfirmHost';
import CrashBoundary from './components/CrashBoundary';
import InterfaceDirection from './components/languages/InterfaceDirection';
import Loading from './components/Loading';
import ToastHost from './components/ToastHost';
import Navigator from './navigation/Navigator';
import { watchConnection } from './stores/connection';
import { watchFieldWork } from './stores/fieldWork';
import { watchOrgLanguages, restoreOrgLanguages } from './stores/orgLanguages';
import { restoreSession, watchSignIn } from './stores/session';
import { restoreSettings } from './stores/settings';
import { useLoad } from './stores/useLoad';
import { fontFiles, isDark } from './theme';

const restore = () => Promise.all([restoreSettings(), restoreSession()]).then(restoreOrgLanguages);

function Started() {
  useEffect(() => watchConnection(), []);
  useEffect(() => watchSignIn(), []);
  useEffect(() => watchFieldWork(), []);
  useEffect(() => watchOrgLanguages(), []);
  return (
    <InterfaceDirection>
      <Navigator />
      <ConfirmHost />
      <ToastHost />
    </InterfaceDirection>
  );
}

function Starting() {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...Ionicons.font });
  const { loading, error } = useLoad(restore);
  if (error ?? fontError) throw error ?? fontError;
  return fontsLoaded && !loading ? <Started /> : <Loading />;
}

export default function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <CrashBoundary>
        <Starting />
      </CrashBoundary>
    </SafeAreaProvider>
  );
}
