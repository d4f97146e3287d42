import type { Slot } from '@textbook/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, ScrollView, View, type ViewStyle } from 'react-native';
import { Box, classes, GUTTER, Text, useFormats, useIsWide, useTextScale } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useSubjectColors } from '@/features/library';
import { useInForeground } from '@/platform/useInForeground';
import { layOutWeek, type Day } from './layout';
import { SlotBlock } from './SlotBlock';
import { useSlotText } from './useSlotText';
import { toClock, weekdayOf } from './week';

// In points at the usual text size. Five school days and a free weekend fit across a phone.
const HOUR_HEIGHT = 80;
const SHORTEST_BLOCK = 46;
const AXIS_WIDTH = 38;
const FREE_DAY_WIDTH = 28;
const DAY_WIDTH = 54;
const LANE_WIDTH = 46;

interface Props {
  slots: readonly Slot[];
  onChoose: (slot: Slot) => void;
}

/** Monday to Sunday against the hours. It scrolls sideways before a slot gets too small to press. */
export function WeekGrid({ slots, onChoose }: Props): ReactNode {
  const formats = useFormats();
  const wide = useIsWide();
  const margin = wide ? GUTTER : 4;
  const text = useSlotText();
  const scale = Math.max(1, useTextScale());
  const { days, hours, height } = useMemo(
    () => layOutWeek(slots, { hour: HOUR_HEIGHT * scale, shortestBlock: SHORTEST_BLOCK * scale }),
    [slots, scale],
  );
  const colorOf = useSubjectColors(
    useMemo(() => days.flatMap(({ blocks }) => blocks.map(({ slot }) => slot.subject)), [days]),
  );
  const axisWidth = AXIS_WIDTH * scale + margin;
  const [scrolled] = useState(() => new Animated.Value(0));
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { x: scrolled } } }], {
    useNativeDriver: Platform.OS !== 'web',
  });
  const sizeOf = ({ lanes }: Day<Slot>): ViewStyle => {
    const width = scale * (lanes ? Math.max(DAY_WIDTH, lanes * LANE_WIDTH) : FREE_DAY_WIDTH);
    return { width, flexGrow: wide ? 1 + Math.sqrt(lanes) : Math.sign(lanes) };
  };

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      scrollEventThrottle={1}
      onScroll={onScroll}
      contentContainerStyle={{ flexGrow: 1, paddingRight: margin }}
    >
      <Box className="grow">
        <View className="flex-row pb-1" style={{ paddingLeft: axisWidth }}>
          {days.map((day) => (
            <DayHeading key={day.weekday} day={day} style={sizeOf(day)} />
          ))}
          <Axis width={axisWidth} scrolled={scrolled} />
        </View>
        <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="pb-6 pt-2">
          <View className="flex-row" style={{ height, paddingLeft: axisWidth }}>
            {hours.map(({ hour, top }) => (
              <Box
                key={hour}
                className="absolute inset-x-0 border-t border-hairline"
                style={{ top }}
              />
            ))}
            {days.map((day) => (
              <View key={day.weekday} className="border-l border-hairline/50" style={sizeOf(day)}>
                {day.blocks.map((block) => (
                  <SlotBlock
                    key={block.slot.id}
                    block={block}
                    text={text}
                    color={colorOf(block.slot.subject)}
                    onChoose={onChoose}
                  />
                ))}
              </View>
            ))}
          </View>
          <Axis width={axisWidth} scrolled={scrolled}>
            {hours.map(({ hour, top }) => (
              <Text
                key={hour}
                tone="muted"
                className="absolute right-1"
                style={{ top: top + 1, fontSize: 10, lineHeight: 14 }}
              >
                {formats.hour(toClock(hour * 60))}
              </Text>
            ))}
          </Axis>
        </ScrollView>
      </Box>
    </Animated.ScrollView>
  );
}

interface AxisProps {
  width: number;
  scrolled: Animated.Value;
  children?: ReactNode;
}

/** Stays at the left edge, and covers the days that scroll beneath it. */
function Axis({ width, scrolled, children }: AxisProps): ReactNode {
  const { colors } = useTheme();
  const transform = [{ translateX: scrolled }];
  return (
    <Animated.View
      aria-hidden
      style={{
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: 0,
        width,
        backgroundColor: colors.page,
        transform,
      }}
    >
      {children}
    </Animated.View>
  );
}

function DayHeading({ day, style }: { day: Day<Slot>; style: ViewStyle }): ReactNode {
  const { t } = useTranslation('schedule');
  const formats = useFormats();
  const today = day.weekday === useToday();
  const name = formats.weekday(day.weekday);
  return (
    <View style={style}>
      <Box className={classes('rounded-lg py-1.5', today && 'bg-accent')}>
        <Text
          role="heading"
          aria-level={2}
          aria-label={today ? t('today', { day: name }) : name}
          variant="caption"
          weight="semibold"
          tone={today ? 'onAccent' : 'muted'}
          className="-mx-1 text-center"
          style={{ fontSize: 12 }}
        >
          {formats.weekday(day.weekday, 'short')}
        </Text>
      </Box>
    </View>
  );
}

/** Today's weekday. The tab stays mounted for days, so this looks again whenever the app returns. */
function useToday(): number {
  useInForeground();
  return weekdayOf(new Date());
}
