import type { PageSize, Rect } from '@textbook/book-text';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { EmptyState, Spinner } from '@/components/ui';
import type { PdfPageProps } from '@/platform/pdf/types';
import { pdfAbilities, PdfPage } from '@/platform/PdfPage';
import type { Paper } from '../appearance/paper';
import { centreOf } from './camera';
import { PageBoxContext } from './pageBox';
import type { LiveCamera } from './useCamera';

const GAP = 16;
/** Most pages are painted sooner, and a spinner that blinked at each would tire the eye. */
const SPINNER_DELAY_MS = 400;

interface Props extends Omit<PdfPageProps, 'tone' | 'onPainted' | 'onError'> {
  name: string;
  crop: Rect;
  paper: Paper;
  camera: LiveCamera;
  viewport: PageSize;
  children?: ReactNode;
}

/** One page in its place in the row. Its picture and what is drawn on it zoom as one box. */
export function PageSheet(props: Props): ReactNode {
  const { name, crop, paper, camera, viewport, children, ...pdf } = props;
  const { t } = useTranslation('reader');
  const { page, frame, ahead } = pdf;
  const { x, y, zoom, position } = camera;
  const [painted, setPainted] = useState<number | null>(null);
  const [failed, setFailed] = useState<number>();
  const [attempt, setAttempt] = useState(0);
  const box = useMemo(() => ({ frame, crop, zoom }), [frame, crop, zoom]);
  const stride = viewport.width + GAP;

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (page - position.get()) * stride }],
  }));
  const centre = centreOf({ crop });
  // A view is scaled about its own centre, and the camera about the crop's.
  const [offX, offY] = [(0.5 - centre.x) * frame.width, (0.5 - centre.y) * frame.height];
  const magnify = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() + offX * (zoom.get() - 1) },
      { translateY: y.get() + offY * (zoom.get() - 1) },
      { scale: zoom.get() },
    ],
  }));
  const place = {
    ...frame,
    left: Math.round((viewport.width - frame.width) / 2 + offX),
    top: Math.round((viewport.height - frame.height) / 2 + offY),
    backgroundColor: paper.ground,
  };

  return (
    <Animated.View aria-hidden={ahead !== 0} style={[styles.sheet, slide]}>
      <Animated.View style={[styles.paper, place, magnify]}>
        <View
          role="img"
          accessible
          testID={`page-${page}`}
          aria-label={name}
          aria-busy={painted !== page}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {(ahead === 0 || pdfAbilities.neighbours) && (
            <PdfPage
              key={attempt}
              {...pdf}
              tone={paper.name}
              onPainted={setPainted}
              onError={setFailed}
            />
          )}
        </View>
        {painted === page && <PageBoxContext value={box}>{children}</PageBoxContext>}
      </Animated.View>
      {ahead === 0 && painted !== page && failed !== page && <LateSpinner key={page} />}
      {failed === page && painted !== page && (
        <View className="max-w-[400px] self-center p-5">
          <EmptyState
            icon="alert-circle-outline"
            tone="danger"
            title={t('pageFailed.title')}
            message={t('pageFailed.message')}
            action={{
              label: t('retry', { ns: 'common' }),
              onPress: () => {
                setFailed(undefined);
                setAttempt(attempt + 1);
              },
            }}
          />
        </View>
      )}
    </Animated.View>
  );
}

function LateSpinner(): ReactNode {
  const [late, setLate] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setLate(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    late && (
      <View className="self-center rounded-full bg-card p-3">
        <Spinner />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, overflow: 'hidden', justifyContent: 'center' },
  paper: { position: 'absolute', boxShadow: '0 1px 4px #0003' },
});
