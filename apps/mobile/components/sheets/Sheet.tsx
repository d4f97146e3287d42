import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/contexts/ThemeContext';
import { useDismissKey } from '@/platform/useDismissKey';
import { takeFocus } from '../modals/takeFocus';
import { GUTTER, IconButton, Text, Touchable } from '../ui';
import { useRelay } from './useRelay';

const MAX_WIDTH = 560;
const HANDLE_HEIGHT = 18;

interface Props {
  title: string;
  onClose: () => void;
  /** False leaves the screen behind it undimmed and usable. */
  modal?: boolean;
  /** Lifts the limit on its width, to save height. */
  fullWidth?: boolean;
  /** Tells how much of the window's foot it covers. */
  onHeight?: (height: number) => void;
  children: ReactNode;
}

/**
 * A bottom sheet as tall as its content, open while it is mounted and its screen is in front. Its
 * content is drawn at the root of the app: pass in what the screen's own contexts hold, such as
 * its route.
 */
export function Sheet(props: Props): ReactNode {
  return useIsFocused() && <OpenSheet {...props} />;
}

function OpenSheet(props: Props): ReactNode {
  const { title, onClose, modal = true, fullWidth, onHeight, children } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheet = useRef<BottomSheetModal>(null);
  const content = useRelay(children);

  useEffect(() => {
    const shown = sheet.current;
    shown?.present();
    // Left to itself, a sheet that is unmounted before it has begun to rise stays for good.
    return () => shown?.dismiss();
  }, []);
  useDismissKey(onClose);

  return (
    <BottomSheetModal
      ref={sheet}
      // It also reports the end of its exit, by when another sheet may have opened.
      onDismiss={() => sheet.current && onClose()}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={top + GUTTER}
      // The slack for over-dragging is an area that a browser would scroll to on focus.
      enableOverDrag={false}
      overDragResistanceFactor={0}
      keyboardBlurBehavior="restore"
      backdropComponent={modal ? Backdrop : undefined}
      backgroundComponent={null}
      handleComponent={Handle}
      style={{
        marginHorizontal: fullWidth ? Math.max(left, right) : Math.max(0, (width - MAX_WIDTH) / 2),
        backgroundColor: colors.card,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
        // Without a backdrop, nothing else sets it off from a page of its own colour.
        boxShadow: modal ? undefined : `0 -1px 0 ${colors.hairline}`,
      }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal={modal}
          onAccessibilityEscape={onClose}
          onLayout={
            onHeight && ((event) => onHeight(event.nativeEvent.layout.height + HANDLE_HEIGHT))
          }
          className="gap-3 px-5"
          style={{ paddingBottom: bottom + GUTTER }}
        >
          <View className="flex-row items-center gap-2">
            <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
              {title}
            </Text>
            <IconButton
              ref={modal ? takeFocus : undefined}
              variant="plain"
              icon="close"
              label={t('close')}
              onPress={onClose}
              className="-mr-2.5"
            />
          </View>
          {content}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** The library's own press is a native gesture, which a double tap on the sheet's opener would hit. */
function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Touchable aria-label={t('dismiss')} className="flex-1" onPress={close} />
    </BottomSheetBackdrop>
  );
}

function Handle(): ReactNode {
  return (
    <View className="items-center pt-2.5" style={{ height: HANDLE_HEIGHT }}>
      <View className="h-1 w-9 rounded-full bg-muted/50" />
    </View>
  );
}
