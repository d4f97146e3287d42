import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

/** Pull to refresh, spinning until `refresh` settles. A failure is left to the connection banner. */
export function useRefreshControl(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!refresh) return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      tintColor={colors.muted}
      colors={[colors.accentInk]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setRefreshing(true);
        const stop = (): void => setRefreshing(false);
        refresh().then(stop, stop);
      }}
    />
  );
}
