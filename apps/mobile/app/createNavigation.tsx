import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmHost } from '@/components/modals';
import type { RouteList } from '@/components/navigation';
import { useTheme } from '@/contexts/ThemeContext';
import { ErrorBoundary, ScreenFailure } from '@/features/errors';
import type { FeatureEntry } from './entries';

const Stack = createNativeStackNavigator();

/** A screen that fails takes only itself down. */
function guarded({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary Fallback={ScreenFailure}>{children}</ErrorBoundary>;
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page, card: colors.page } };
  }, [scheme, colors]);
}

/** A stack of these features' screens. `/app/groups` in a browser is `textbook://app/groups` on a phone. */
export function createNavigation(
  first: keyof RouteList,
  features: FeatureEntry[],
  Host: ComponentType<{ children: ReactNode }> = Fragment,
): () => ReactNode {
  const screens = features.flatMap((feature) => Object.entries(feature.screens));
  const linking: LinkingOptions<RouteList> = {
    prefixes: ['textbook://'],
    config: {
      path: 'app',
      // Lies beneath a screen that a link opened, so that Back has somewhere to go.
      initialRouteName: first,
      screens: Object.fromEntries(
        screens.map(([name, { component, ...address }]) => [name, address]),
      ),
    },
  };

  return function Navigation() {
    const { t } = useTranslation();
    return (
      <NavigationContainer
        linking={linking}
        theme={useNavigationTheme()}
        documentTitle={{ formatter: () => t('appName') }}
      >
        <Host>
          <Stack.Navigator
            initialRouteName={first}
            screenLayout={guarded}
            screenOptions={{ headerShown: false }}
          >
            {screens.map(([name, { component }]) => (
              // Its entry's type has tied the component to its route, which a loop cannot restate.
              <Stack.Screen key={name} name={name} component={component as ComponentType} />
            ))}
          </Stack.Navigator>
          <ConfirmHost />
          {/* After the host, so that a companion can ask a question as it mounts. */}
          {features.map(({ Companion }, index) => Companion && <Companion key={index} />)}
        </Host>
      </NavigationContainer>
    );
  };
}
