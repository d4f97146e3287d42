import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { createContext, use, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { applyAppearance } from '@/platform/appearance';
import { cssVariables, palettes, type Palette, type Scheme } from './tokens';

export type ThemeChoice = Scheme | 'system';

interface Theme {
  scheme: Scheme;
  /** Raw colours, for SVG and for libraries that take no class names. */
  colors: Palette;
}

const ThemeContext = createContext<Theme>({ scheme: 'light', colors: palettes.light });

export function useTheme(): Theme {
  return use(ThemeContext);
}

interface Props {
  choice: ThemeChoice;
  children: ReactNode;
}

export function ThemeProvider({ choice, children }: Props): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? systemScheme : choice;
  const theme = useMemo<Theme>(() => ({ scheme, colors: palettes[scheme] }), [scheme]);
  const variables = useMemo(() => cssVariables(theme.colors), [theme]);
  const style = useMemo(() => vars(variables), [variables]);

  useLayoutEffect(() => {
    applyAppearance({ choice, background: theme.colors.page, variables });
  }, [choice, theme, variables]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={style} className="flex-1 bg-page">
        {children}
      </View>
    </ThemeContext>
  );
}
