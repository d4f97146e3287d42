import { chapterOf, printedLabel, printedNumber, type BookLayout } from '@textbook/book-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Box, classes, Icon, Text, Touchable, useIsWide } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { useTheme } from '@/contexts/ThemeContext';
import { Slider } from '@/platform/Slider';
import { BarButton } from './BarButton';
import type { Placing } from './usePlace';

interface Props {
  layout: BookLayout;
  place: Placing;
  viewSwitch: ReactNode;
  onContents: () => void;
  onGoToPage: () => void;
  onNote: () => void;
  onZoom: (steps: number) => void;
}

/** Under the page: the ways to another one. It is one row where there is room, and else two. */
export function PageBar({
  layout,
  place,
  viewSwitch,
  onContents,
  onGoToPage,
  onNote,
  onZoom,
}: Props): ReactNode {
  const { t } = useTranslation('reader');
  const wide = useIsWide();
  const oneRow = useWindowDimensions().width >= 600;
  const { page } = place;
  const total = layout.sizes.length;
  const label = printedLabel(layout, page);
  const position = t('of', { place: page, total });
  const scrubber = (
    <Box className="flex-row items-center gap-2">
      <WayBack layout={layout} place={place} />
      <Box className="flex-1">
        {total > 1 && <Scrubber layout={layout} page={page} onJump={place.jump} />}
      </Box>
      {viewSwitch}
    </Box>
  );

  return (
    <Box className="pb-1">
      {!oneRow && scrubber}
      <Box className={classes('flex-row items-center', oneRow && 'gap-1 pt-1')}>
        <BarButton
          variant="plain"
          tone="default"
          icon="list"
          label={t('contents.open')}
          onPress={onContents}
          className="-ml-2.5"
        />
        <Box className="flex-1">{oneRow && scrubber}</Box>
        <BarButton
          variant="plain"
          icon="chevron-back"
          repeats
          label={t('previousPage')}
          disabled={page === 1}
          onPress={() => place.turn(-1)}
        />
        <Touchable
          aria-label={t('goTo.open', {
            position: label ? `${label}, ${t('inFile', { position })}` : position,
          })}
          onPress={onGoToPage}
          className="min-h-11 min-w-24 shrink items-center justify-center rounded-xl px-1"
        >
          <Text variant="label" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {label ? t('page', { page: label }) : position}
          </Text>
          {label && (
            <Text
              variant="caption"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              className="-mt-0.5"
            >
              {t('inFile', { position })}
            </Text>
          )}
        </Touchable>
        <BarButton
          variant="plain"
          icon="chevron-forward"
          repeats
          label={t('nextPage')}
          disabled={page === total}
          onPress={() => place.turn(1)}
        />
        {!oneRow && <Box className="flex-1" />}
        {wide && (
          <>
            <BarButton
              variant="plain"
              icon="remove"
              repeats
              label={t('zoomOut')}
              onPress={() => onZoom(-1)}
            />
            <BarButton
              variant="plain"
              icon="add"
              repeats
              label={t('zoomIn')}
              onPress={() => onZoom(1)}
            />
          </>
        )}
        <BarButton
          variant="plain"
          tone="default"
          icon="create-outline"
          label={t('marks.addPageNote')}
          onPress={onNote}
          className="-mr-2.5"
        />
      </Box>
    </Box>
  );
}

/** In the bar, where it covers nothing of the page and takes no height from it. */
function WayBack({ layout, place }: Pick<Props, 'layout' | 'place'>): ReactNode {
  const { t } = useTranslation('reader');
  const origin = place.trail.at(-1);
  if (origin === undefined) return null;
  const page = printedNumber(layout, origin);
  return (
    <Box className="max-w-[50%] flex-row items-center">
      <Box className="absolute inset-x-0 inset-y-1 rounded-xl bg-field" />
      <Touchable
        aria-label={t('backToPage', { page })}
        onPress={() => place.jump(origin)}
        className="h-11 shrink flex-row items-center gap-1.5 rounded-xl pl-3"
      >
        <Icon name="arrow-undo" size={16} tone="accent" />
        <Text
          variant="label"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="shrink"
        >
          {t('page', { page })}
        </Text>
      </Touchable>
      <BarButton variant="plain" icon="close" label={t('stayHere')} onPress={place.stay} />
    </Box>
  );
}

interface ScrubberProps {
  layout: BookLayout;
  page: number;
  onJump: (page: number) => void;
}

/** Names the page under the thumb while it moves, and goes there when it is let go. */
function Scrubber({ layout, page, onJump }: ScrubberProps): ReactNode {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const pageName = usePageName();
  const [under, setUnder] = useState<number | null>(null);
  const chapter = under === null ? null : chapterOf(layout, under);

  return (
    <Box>
      {under !== null && under !== page && (
        <View pointerEvents="none" className="absolute -inset-x-16 bottom-14 items-center">
          <Box className="max-w-full items-center rounded-xl border border-hairline bg-field px-4 py-2">
            <Text variant="label" weight="semibold">
              {pageName(layout, under)}
            </Text>
            {chapter && (
              <Text variant="caption" tone="muted" numberOfLines={1}>
                {chapter.title}
              </Text>
            )}
          </Box>
        </View>
      )}
      <Slider
        label={t('scrubber')}
        value={page}
        max={layout.sizes.length}
        color={colors.accent}
        trackColor={colors.hairline}
        onSlide={setUnder}
        onChange={(to) => {
          setUnder(null);
          onJump(to);
        }}
      />
    </Box>
  );
}
