import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { memberOf, useSession } from '../stores/session';
import { useDirection, useTranslator } from '../stores/settings';
import { colors, fonts, isDark } from '../theme';
import { firstRouteName, isReachable } from './access';
import { followLinks, linkingFor, startingState } from './linking';
import RouteFrame from './RouteFrame';
import { ROUTES } from './routes';
import WebBackButton from './WebBackButton';

const Stack = createNativeStackNavigator();

const THEME = {
  ...(isDark ? DarkTheme : DefaultTheme),
  colors: {
    primary: colors.link,
    background: colors.ground,
    card: colors.card,
    text: colors.text,
    border: colors.line,
    notification: colors.danger,
  },
};

const SCREEN_OPTIONS = {
  headerTitleStyle: { fontWeight: 'normal', ...fonts.bold },
  headerBackButtonDisplayMode: 'minimal',
  ...(Platform.OS === 'web' && {
    headerLeft: (props) => <WebBackButton {...props} />,
    // A long title would run under whatever stands after it.
    headerTitleContainerStyle: { flexShrink: 1, marginEnd: 0 },
    headerRightContainerStyle: { flexBasis: 'auto' },
  }),
};

function SessionStack({ session }) {
  const { t } = useTranslator();
  const direction = useDirection();
  const navigation = useNavigationContainerRef();
  const [initialState] = useState(() => startingState(session));
  const first = firstRouteName(session);

  // A new role changes the foot of the stack and leaves an open interview above it.
  useEffect(() => {
    const state = navigation.isReady() && navigation.getRootState();
    if (state && state.routes[0].name !== first) {
      const above = state.routes.slice(1).filter(({ name }) => name !== first);
      navigation.reset({ index: above.length, routes: [{ name: first }, ...above] });
    }
  }, [navigation, first]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      direction={direction}
      linking={linkingFor(session)}
      onReady={followLinks}
      initialState={initialState}
    >
      <Stack.Navigator initialRouteName={first} screenOptions={SCREEN_OPTIONS}>
        {ROUTES.filter((route) => isReachable(route, session)).map((route) => (
          <Stack.Screen
            key={route.name}
            name={route.name}
            options={{ title: t(route.title), ...route.options }}
          >
            {(props) => <RouteFrame definition={route} {...props} />}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Each user and org gets a new stack, so that no screen outlives the sign-in that opened it. */
export default function Navigator() {
  const session = useSession((state) => state.session);
  return (
    <SessionStack key={`${session?.user.id}/${memberOf(session)?.org_id}`} session={session} />
  );
}
