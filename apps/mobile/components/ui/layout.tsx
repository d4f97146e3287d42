import { Children, createContext, use, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';
import { Box } from './primitives';
import { useTextScale } from './useTextScale';

export const GUTTER = 20;

const columnWidths = { form: 520, reading: 760, wide: 1200, full: undefined };

export type ColumnWidth = keyof typeof columnWidths;

export const ColumnContext = createContext<ColumnWidth>('reading');

/** The style that centres content in the screen's column, inside its side padding. */
export function useColumnStyle(): ViewStyle {
  const maxWidth = columnWidths[use(ColumnContext)];
  return { width: '100%', maxWidth, alignSelf: 'center', paddingHorizontal: GUTTER };
}

/** Lines content up with the header, in a screen that does not scroll by itself. */
export function Column({ style, ...props }: ViewProps & { ref?: Ref<View> }): ReactNode {
  return <View style={[useColumnStyle(), style]} {...props} />;
}

/** At the usual text size, the least that a field beside another can do with. */
const PAIRED_WIDTH = 150;

/** Two fields side by side, or one above the other on a small phone and with large text. */
export function Pair({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = PAIRED_WIDTH * useTextScale();
  return (
    <Box className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) => (
        <Box style={{ flexBasis, flexGrow: 1, flexShrink: 1 }}>{child}</Box>
      ))}
    </Box>
  );
}

/** Whether there is room for two panes: a tablet on its side, or a desktop browser. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 900 && height >= 480;
}

interface TwoPaneProps {
  /** The narrow pane, and on a phone the only one. */
  list: ReactNode;
  detail: ReactNode;
  listWidth?: number;
}

export function TwoPane({ list, detail, listWidth = 400 }: TwoPaneProps): ReactNode {
  const wide = useIsWide();
  return (
    <Box className="flex-1 flex-row">
      <View style={wide ? { width: listWidth } : { flex: 1 }}>{list}</View>
      {wide && <Box className="flex-1 border-l border-hairline">{detail}</Box>}
    </Box>
  );
}
