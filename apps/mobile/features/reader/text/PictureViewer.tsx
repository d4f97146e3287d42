import type { PageSize } from '@textbook/book-text';
import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, IconButton } from '@/components/ui';
import { papers } from '../appearance/paper';
import { settle, zoomAbout } from '../stage/camera';
import { useCamera } from '../stage/useCamera';
import { useDesktopControls } from '../stage/useDesktopControls';
import { useMoveGestures } from '../stage/useMoveGestures';
import type { SelectingDrag } from '../stage/useSelectGestures';

const DOUBLE_TAP_ZOOM = 2.5;
const MARGIN = 8;
/** In points of the screen for each of the page. A short formula would otherwise fill it, blurred. */
const MAX_FIT = 4;

const ignore = (): void => undefined;
const NEVER_SELECTING: SelectingDrag = {
  startsAt: () => {
    'worklet';
    return false;
  },
  begin: ignore,
  extend: ignore,
  finish: ignore,
};

interface Props {
  /** In points of the page. */
  size: PageSize;
  onClose: () => void;
  children: ReactNode;
}

/** A picture over the whole screen, in the book's own colours, to pinch, drag and double-tap. */
export function PictureViewer(props: Props): ReactNode {
  const { t } = useTranslation('textView');
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('picture.name')}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      {/* On Android a modal is a window of its own, outside the app's root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Magnifier {...props} />
      </GestureHandlerRootView>
    </Modal>
  );
}

function Magnifier({ size, onClose, children }: Props): ReactNode {
  const { t } = useTranslation(['reader', 'common']);
  const { top, bottom, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const view = useRef<View>(null);
  const scene = useMemo(() => {
    const room = {
      width: width - 2 * MARGIN,
      height: height - 2 * (MARGIN + Math.max(top, bottom)),
    };
    const fit = Math.min(room.width / size.width, room.height / size.height, MAX_FIT);
    const frame = { width: size.width * fit, height: size.height * fit };
    return { viewport: { width, height }, frame, covered: 0 };
  }, [size.width, size.height, width, height, top, bottom]);

  const camera = useCamera(1);
  const shared = { camera, scene, onTurn: ignore };
  const zoomBy = useDesktopControls({ ...shared, view, inFront: false });
  const { pinch, drag } = useMoveGestures({
    ...shared,
    page: 1,
    pageCount: 1,
    selecting: NEVER_SELECTING,
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(10)
    .runOnJS(true)
    .onEnd((point, done) => {
      const now = camera.read();
      const zoom = now.zoom > 1.05 ? 1 : DOUBLE_TAP_ZOOM;
      if (done) camera.glideTo(settle(zoomAbout(now, zoom, point, scene), scene));
    });
  const { x, y, zoom } = camera;
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));

  return (
    <View className="flex-1 overflow-hidden bg-page" onAccessibilityEscape={onClose}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, drag), doubleTap)}>
        <View ref={view} collapsable={false} className="flex-1 items-center justify-center">
          <Animated.View
            testID="large-picture"
            style={[scene.frame, { backgroundColor: papers.white.ground }, moved]}
          >
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <View
        className="absolute flex-row-reverse gap-2"
        style={{ top: top + 12, right: right + GUTTER }}
      >
        <IconButton icon="close" label={t('common:close')} onPress={onClose} />
        <IconButton repeats icon="add" label={t('zoomIn')} onPress={() => zoomBy(1)} />
        <IconButton repeats icon="remove" label={t('zoomOut')} onPress={() => zoomBy(-1)} />
      </View>
    </View>
  );
}
