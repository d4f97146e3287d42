import type { ReactNode } from 'react';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';

export type Tone = 'white' | 'sepia' | 'night';

const FILL = { position: 'absolute', inset: 0 } as const;

/** Turns white into #f4e9d2, and black into a dark brown. */
const SEPIA: ViewStyle = { ...FILL, backgroundColor: '#c8911e33' };
/** Each turns white into #1a1a1a and black into #e5e5e5. Only the filter keeps hues, and iOS lacks it. */
const NIGHT_FILTER: ViewStyle = { filter: 'invert(0.9) hue-rotate(180deg)' };
const NIGHT_BLEND: ViewStyle = { ...FILL, backgroundColor: '#e5e5e5', mixBlendMode: 'difference' };

/** Shows a picture of white paper in sepia or at night. Its children stay mounted as the tone changes. */
export function Toned({ tone, style, children, ...props }: ViewProps & { tone: Tone }): ReactNode {
  const blends = Platform.OS === 'ios';
  return (
    <View
      testID={`${tone}-paper`}
      // Flattening would move a native view inside it to another parent, which reloads it.
      collapsable={false}
      style={[{ backgroundColor: 'white' }, style, tone === 'night' && !blends && NIGHT_FILTER]}
      {...props}
    >
      {children}
      {tone === 'sepia' && <View pointerEvents="none" style={SEPIA} />}
      {tone === 'night' && blends && <View pointerEvents="none" style={NIGHT_BLEND} />}
    </View>
  );
}
