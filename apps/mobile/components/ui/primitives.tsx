import type { ReactNode, Ref } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { BasePressableProps, BaseTextProps, BoxProps } from './primitives.types';

type Typed<Props> = (props: Props) => ReactNode;

/** A `View` that only lays out: it has no ref, no events and no measuring. In browsers it costs far less. */
export const Box = View as unknown as Typed<BoxProps>;

export const BaseText = Text as unknown as Typed<BaseTextProps>;

export const BasePressable = Pressable as Typed<BasePressableProps & { ref?: Ref<View> }>;
