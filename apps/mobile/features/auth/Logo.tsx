import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { logoPaths } from '@/assets/logo';
import { useTheme } from '@/contexts/ThemeContext';

export function Logo(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="size-[72px] items-center justify-center rounded-[20px] bg-accent">
      <Svg width={48} height={48} viewBox="0 0 100 100">
        <Path d={logoPaths.join('')} fill={colors.onAccent} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
