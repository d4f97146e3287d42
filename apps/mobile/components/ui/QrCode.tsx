import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { Box } from './primitives';

/** Black on white in either theme, since some cameras read nothing else. It fills its width. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { data, size } = encode(text, { ecc: 'M', border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <Box
      role="img"
      aria-label={label}
      className="aspect-square overflow-hidden rounded-xl bg-white"
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </Box>
  );
}
