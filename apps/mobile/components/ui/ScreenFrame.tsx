import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from '@/platform/keyboard';
import { Column, ColumnContext, GUTTER, useIsWide, type ColumnWidth } from './layout';
import { Box } from './primitives';
import { useRefreshControl } from './useRefreshControl';
import { RevealContext, useReveal } from './useReveal';

/** What the app has to say under every screen's header, such as that it is offline. */
export const ScreenBanner = createContext<ReactNode>(null);

export interface FrameProps {
  /** False gives the body the whole area, unpadded: for a `List`, a `Column` or a page of a book. */
  scroll?: boolean;
  width?: ColumnWidth;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pull to refresh, for a body that scrolls. */
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

/** What all screens share: safe areas, a centred column, and a body and footer that mind the keyboard. */
export function ScreenFrame({
  header,
  scroll = true,
  width = 'reading',
  footer,
  onRefresh,
  children,
}: FrameProps & { header: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const aboveTabBar = !useIsWide() && tabBarHeight !== undefined;
  const bottomInset = aboveTabBar ? 0 : insets.bottom;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const { scroller, content, reveal } = useReveal();

  const footerBar = footer ? (
    <View
      className="border-t border-hairline bg-page py-3"
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <Column className="gap-2">{footer}</Column>
    </View>
  ) : null;

  return (
    <ColumnContext value={width}>
      <View
        className="flex-1 bg-page"
        style={{
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: bottomInset,
        }}
      >
        <Column>
          {header}
          {use(ScreenBanner)}
        </Column>
        {scroll ? (
          <>
            <KeyboardAwareScrollView
              ref={scroller}
              style={{ flex: 1 }}
              contentContainerStyle={{ flexGrow: 1 }}
              bottomOffset={(footer ? footerHeight : 0) + 2 * GUTTER}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
            >
              <Column ref={content} className="grow gap-4 pb-6 pt-1">
                <RevealContext value={reveal}>{children}</RevealContext>
              </Column>
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: aboveTabBar ? tabBarHeight : bottomInset }}>
              {footerBar}
            </KeyboardStickyView>
          </>
        ) : (
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            <Box className="flex-1">{children}</Box>
            {footerBar}
          </KeyboardAvoidingView>
        )}
      </View>
    </ColumnContext>
  );
}
