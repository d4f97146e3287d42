import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Text } from './Text';
import { tintFor, tones } from './tones';

/** A person's initials, on their tint. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  const tone = tintFor(name);
  return (
    <View
      aria-hidden
      className={classes('items-center justify-center rounded-full', tones[tone].wash)}
      style={{ width: size, height: size }}
    >
      <Text
        weight="semibold"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {`${first}${rest.at(-1) ?? ''}`.toUpperCase()}
      </Text>
    </View>
  );
}
