// react-native-web gives every element a dozen hooks and looks through 150 props for it, which
// is a third of what a screen costs to mount. These give the same markup without that.
import {
  createContext,
  use,
  type CSSProperties,
  type KeyboardEvent,
  type ReactNode,
  type Ref,
  type SyntheticEvent,
} from 'react';
import { Pressable, type View } from 'react-native';
import './primitives.css';
import type { BasePressableProps, BaseTextProps, BoxProps } from './primitives.types';

/** React Native's types allow more than the screens use, such as animated values. */
const css = (style: object | undefined) => style as CSSProperties | undefined;

export function Box({ accessible, className = '', style, testID, ...props }: BoxProps): ReactNode {
  return (
    <div
      {...(props as object)}
      className={`box ${className}`}
      style={css(style)}
      data-testid={testID}
    />
  );
}

const InsideText = createContext(false);

export function BaseText({
  accessible,
  allowFontScaling,
  maxFontSizeMultiplier,
  className = '',
  numberOfLines = 0,
  onPress,
  selectable,
  style,
  testID,
  ...props
}: BaseTextProps): ReactNode {
  const nested = use(InsideText);
  const heading = props.role === 'heading' && `h${props['aria-level'] ?? 1}`;
  const Tag = (heading || (nested ? 'span' : 'div')) as 'div';
  const lines = ['', 'one-line'][numberOfLines] ?? 'some-lines';
  const text = (
    <Tag
      {...(props as object)}
      dir={nested ? undefined : 'auto'}
      className={`${nested ? 'inner-words' : 'words'} ${lines} ${className}`}
      style={{
        ...css(style),
        lineHeight: style?.lineHeight && `${style.lineHeight}px`,
        fontVariant: style?.fontVariant?.toString(),
        WebkitLineClamp: numberOfLines > 1 ? numberOfLines : undefined,
        WebkitUserSelect: selectable === undefined ? undefined : selectable ? 'text' : 'none',
        cursor: onPress && 'pointer',
      }}
      data-testid={testID}
      tabIndex={onPress && 0}
      onClick={onPress && ((event) => press(event, onPress))}
      onKeyDown={onPress && ((event) => event.key === 'Enter' && press(event, onPress))}
    />
  );
  return nested ? text : <InsideText value>{text}</InsideText>;
}

function press(event: SyntheticEvent, onPress?: () => void): void {
  event.stopPropagation();
  onPress?.();
}

/** The keys that press a button are no shortcut of the screen's. */
function keepKey(event: KeyboardEvent): void {
  if (event.key === 'Enter' || event.key === ' ') event.stopPropagation();
}

/** A plain button needs nothing that the browser's own lacks. All else is a `Pressable`. */
export function BasePressable(props: BasePressableProps & { ref?: Ref<View> }): ReactNode {
  const { role, className, disabled, onPress, style, testID, children, ...rest } = props;
  if (role !== 'button' || Object.keys(rest).some((name) => !name.startsWith('aria-'))) {
    return <Pressable {...props} />;
  }
  return (
    <button
      {...(rest as object)}
      type="button"
      role="button"
      // Without it, Safari gives a button no focus.
      tabIndex={disabled ? -1 : 0}
      disabled={disabled ?? undefined}
      aria-disabled={disabled || undefined}
      className={`box ${className}`}
      style={css(style)}
      data-testid={testID}
      onClick={(event) => press(event, onPress)}
      onKeyDown={keepKey}
    >
      {children}
    </button>
  );
}
