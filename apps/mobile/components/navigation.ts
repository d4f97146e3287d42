import { StackActions, useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback } from 'react';

export type TabRoutes = {
  Library: undefined;
  Groups: undefined;
  /** The thread fills the second pane of a wide screen. */
  Messages: { threadId?: string } | undefined;
  Schedule: undefined;
  Settings: undefined;
};

/**
 * Every screen of the root stack, with its parameters. A feature adds its own:
 *
 *     declare module '@/components/navigation' {
 *       interface Routes { Reader: { materialId: string; page?: number } }
 *     }
 *
 * Parameters end up in the address bar, so keep them to ids and numbers.
 */
export interface Routes {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Help: undefined;
}

/** `Routes` in the closed form that React Navigation's generics accept. */
export type RouteList = { [Name in keyof Routes]: Routes[Name] };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<RouteList, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types useNavigation()
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's own
    interface RootParamList extends Routes {}
  }
}

/** Goes back, or to the first screen when a link opened this one with nothing beneath it. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    // After a slow request this screen may be covered, or gone. The one on top must stay.
    if (!navigation.isFocused()) {
      return navigation.dispatch({ ...StackActions.pop(), target: navigation.getState()?.key });
    }
    if (navigation.canGoBack()) return navigation.goBack();
    const [name = 'Tabs'] = navigation.getState()?.routeNames ?? [];
    navigation.reset({ routes: [{ name: name as keyof Routes }] });
  }, [navigation]);
}
