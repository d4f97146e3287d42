import type { PressableProps, TextProps, TextStyle, ViewProps, ViewStyle } from 'react-native';

/** Styles that CSS reads as React Native does. */
type SharedStyle = Pick<
  ViewStyle,
  | 'backgroundColor'
  | 'borderBottomWidth'
  | 'borderColor'
  | 'flexBasis'
  | 'flexGrow'
  | 'flexShrink'
  | 'height'
  | 'left'
  | 'marginTop'
  | 'maxWidth'
  | 'minHeight'
  | 'minWidth'
  | 'paddingLeft'
  | 'position'
  | 'top'
  | 'width'
>;

type Described<Props> = Pick<
  Props,
  Extract<
    keyof Props,
    `aria-${string}` | 'accessible' | 'children' | 'className' | 'role' | 'testID'
  >
>;

export interface BoxProps extends Described<ViewProps> {
  style?: SharedStyle;
}

export interface BaseTextProps
  extends
    Described<TextProps>,
    Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier' | 'numberOfLines' | 'selectable'> {
  'aria-level'?: number;
  style?: SharedStyle & Pick<TextStyle, 'color' | 'fontSize' | 'fontVariant' | 'lineHeight'>;
  onPress?: () => void;
}

export interface BasePressableProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  children?: ViewProps['children'];
  style?: SharedStyle;
  onPress?: () => void;
}
