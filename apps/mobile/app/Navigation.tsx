import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmHost, MenuHost } from '@/components/modals';
import { useTheme } from '@/contexts/ThemeContext';
import type { FeatureEntry } from './entries';
import { linkingFor } from './linking';
import { features } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();
const linking = linkingFor(Object.values(features));

/** Each entry's type has tied its component to its route, which a loop over them cannot restate. */
function screensOf(...entries: FeatureEntry[]): ReactNode {
  return entries
    .flatMap(({ screens }) => Object.entries(screens))
    .map(([name, { component }]) => (
      <Stack.Screen key={name} name={name} component={component as ComponentType} />
    ));
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.page } };
  }, [scheme, colors]);
}

export function Navigation(): ReactNode {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      linking={linking}
      theme={useNavigationTheme()}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {screensOf(...Object.values(features))}
        </Stack.Navigator>
        {Object.entries(features).map(
          ([name, { Companion }]) => Companion && <Companion key={name} />,
        )}
        <MenuHost />
        <ConfirmHost />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
