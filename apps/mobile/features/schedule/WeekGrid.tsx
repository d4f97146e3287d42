import type { Slot } from '@textbook/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { classes, GUTTER, Text, useFormats, useIsWide, useTextScale } from '@/components/ui';
import { useSubjectColors } from '@/features/library';
import { layOutWeek, type Day } from './layout';
import { SlotBlock } from './SlotBlock';
import { useSlotText } from './useSlotText';
import { useToday } from './useToday';
import { toClock } from './week';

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
  const text = useSlotText();
  const scale = Math.max(1, useTextScale());
  const { days, hours } = useMemo(
    () => layOutWeek(slots, Math.ceil((SHORTEST_BLOCK / HOUR_HEIGHT) * 60)),
    [slots],
  );
  const colorOf = useSubjectColors(
    useMemo(() => days.flatMap(({ blocks }) => blocks.map(({ slot }) => slot.subject)), [days]),
  );
  const hourHeight = HOUR_HEIGHT * scale;
  const axisWidth = AXIS_WIDTH * scale;
  const offsetOf = (minutes: number): number => (minutes / 60 - (hours[0] ?? 0)) * hourHeight;
  const sizeOf = ({ lanes }: Day<Slot>): ViewStyle => {
    const width = scale * (lanes ? Math.max(DAY_WIDTH, lanes * LANE_WIDTH) : FREE_DAY_WIDTH);
    return { width, flexGrow: wide ? 1 + Math.sqrt(lanes) : Math.sign(lanes) };
  };

  return (
    <ScrollView
      horizontal
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: wide ? GUTTER : 4 }}
    >
      <View className="grow">
        <View className="flex-row pb-1" style={{ paddingLeft: axisWidth }}>
          {days.map((day) => (
            <DayHeading key={day.weekday} day={day} style={sizeOf(day)} />
          ))}
        </View>
        <ScrollView
          showsVerticalScrollIndicator={false}
          contentContainerClassName="flex-row pb-6 pt-2"
        >
          <View aria-hidden className="absolute inset-x-0 top-2">
            {hours.map((hour) => (
              <View key={hour} className="flex-row" style={{ height: hourHeight }}>
                <Text
                  tone="muted"
                  className="-mt-[7px] pr-1 text-right"
                  style={{ width: axisWidth, fontSize: 10, lineHeight: 14 }}
                >
                  {formats.hour(toClock((hour % 24) * 60))}
                </Text>
                <View className="flex-1 border-t border-hairline" />
              </View>
            ))}
          </View>
          <View style={{ width: axisWidth, height: hours.length * hourHeight }} />
          {days.map((day) => (
            <View key={day.weekday} className="border-l border-hairline/50" style={sizeOf(day)}>
              {day.blocks.map((block) => (
                <SlotBlock
                  key={block.slot.id}
                  block={block}
                  text={text}
                  color={colorOf(block.slot.subject)}
                  top={offsetOf(block.from)}
                  height={offsetOf(block.to) - offsetOf(block.from)}
                  onChoose={onChoose}
                />
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
    </ScrollView>
  );
}

function DayHeading({ day, style }: { day: Day<Slot>; style: ViewStyle }): ReactNode {
  const { t } = useTranslation('schedule');
  const formats = useFormats();
  const today = day.weekday === useToday();
  const name = formats.weekday(day.weekday);
  return (
    <View style={style}>
      <View className={classes('rounded-lg py-1.5', today && 'bg-accent')}>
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
      </View>
    </View>
  );
}
