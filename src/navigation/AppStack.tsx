import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactNode } from 'react';
import { useIsMotionReduced } from '../components/ui/useIsMotionReduced';
import { useDeviceSettings } from '../hooks/useDeviceSettings';
import { AcknowledgementsScreen } from '../screens/AcknowledgementsScreen';
import { KeyboardSetupScreen } from '../screens/KeyboardSetupScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { useTheme } from '../theme/ThemeContext';
import type { AppRoutes } from './routes';
import {
  GeneratorRoute,
  HomeRoute,
  NewTemplateRoute,
  TemplateRoute,
} from './templateRoutes';
import type { LinkedRouteName } from './useAppLinks';

const Stack = createNativeStackNavigator<AppRoutes>();

/** Onboarding is pushed on top of Home, so that Back skips it. */
const ONBOARDING_STATE = {
  index: 1,
  routes: [{ name: 'Home' }, { name: 'Onboarding' }],
};

interface Props {
  linkedRouteName: LinkedRouteName | null;
  onLinkOpened: () => void;
}

/** The screens of a signed-in user. */
export function AppStack({ linkedRouteName, onLinkOpened }: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const { settings, updateSettings } = useDeviceSettings();
  const navigationRef = useNavigationContainerRef<AppRoutes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && linkedRouteName !== null) {
      navigationRef.navigate(linkedRouteName, undefined, { pop: true });
      onLinkOpened();
    }
  }, [isReady, linkedRouteName, navigationRef, onLinkOpened]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={isDark ? DarkTheme : DefaultTheme}
      initialState={settings.hasSeenOnboarding ? undefined : ONBOARDING_STATE}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.background },
          animation: isMotionReduced ? 'none' : 'slide_from_right',
        }}
      >
        <Stack.Screen name="Home" component={HomeRoute} />
        <Stack.Screen name="Template" component={TemplateRoute} />
        <Stack.Screen name="NewTemplate" component={NewTemplateRoute} />
        <Stack.Screen name="Generator" component={GeneratorRoute} />
        <Stack.Screen
          name="Onboarding"
          listeners={{
            beforeRemove: () => updateSettings({ hasSeenOnboarding: true }),
          }}
        >
          {({ navigation }) => (
            <KeyboardSetupScreen isOnboarding onClose={navigation.goBack} />
          )}
        </Stack.Screen>
        <Stack.Screen name="Settings">
          {({ navigation }) => (
            <SettingsScreen
              onOpenKeyboardSetup={() => navigation.navigate('KeyboardSetup')}
              onOpenAcknowledgements={() =>
                navigation.navigate('Acknowledgements')
              }
              onBack={navigation.goBack}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="KeyboardSetup">
          {({ navigation }) => (
            <KeyboardSetupScreen
              isOnboarding={false}
              onClose={navigation.goBack}
            />
          )}
        </Stack.Screen>
        <Stack.Screen name="Acknowledgements">
          {({ navigation }) => (
            <AcknowledgementsScreen onBack={navigation.goBack} />
          )}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
