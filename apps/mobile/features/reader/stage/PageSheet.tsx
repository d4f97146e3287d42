import type { PageSize } from '@textbook/book-text';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { EmptyState } from '@/components/ui';
import type { PdfPageProps } from '@/platform/pdf/types';
import { pdfAbilities, PdfPage } from '@/platform/PdfPage';
import { PageBoxContext } from './pageBox';
import type { LiveCamera } from './useCamera';

const GAP = 16;

interface Props extends Omit<PdfPageProps, 'onPainted' | 'onError'> {
  camera: LiveCamera;
  viewport: PageSize;
  children?: ReactNode;
}

/** One page in its place in the row. Its picture and what is drawn on it zoom as one box. */
export function PageSheet({ camera, viewport, children, ...pdf }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const { page, frame, ahead } = pdf;
  const { x, y, zoom, position } = camera;
  const [painted, setPainted] = useState<number>();
  const [failed, setFailed] = useState<number>();
  const [attempt, setAttempt] = useState(0);
  const box = useMemo(() => ({ frame, zoom }), [frame, zoom]);
  const stride = viewport.width + GAP;

  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (page - position.get()) * stride }],
  }));
  const magnify = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));
  const place = {
    ...frame,
    left: Math.round((viewport.width - frame.width) / 2),
    top: Math.round((viewport.height - frame.height) / 2),
  };

  return (
    <Animated.View aria-hidden={ahead !== 0} style={[styles.sheet, slide]}>
      <Animated.View style={[styles.paper, place, magnify]}>
        <View
          role="img"
          accessible
          aria-label={t('page', { page })}
          aria-busy={painted !== page}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {(ahead === 0 || pdfAbilities.neighbours) && (
            <PdfPage key={attempt} {...pdf} onPainted={setPainted} onError={setFailed} />
          )}
        </View>
        {painted === page && <PageBoxContext value={box}>{children}</PageBoxContext>}
      </Animated.View>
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

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, overflow: 'hidden', justifyContent: 'center' },
  paper: { position: 'absolute', backgroundColor: 'white', boxShadow: '0 1px 4px #0003' },
});
