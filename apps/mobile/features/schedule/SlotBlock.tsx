import type { Slot } from '@textbook/contract';
import type { ReactNode } from 'react';
import {
  Box,
  classes,
  Icon,
  Text,
  Touchable,
  useFormats,
  useIsWide,
  useTextScale,
} from '@/components/ui';
import { hyphenate } from './hyphenate';
import type { Block } from './layout';
import type { SlotText } from './useSlotText';

/** As the last two digits of a colour: faint enough for any text to read on it. */
const TINT = '30';

/** What the stripe and the padding take of a block's height. */
const FRAME = 9;

interface Props {
  block: Block<Slot>;
  color: string;
  text: SlotText;
  onChoose: (slot: Slot) => void;
}

/** A press does what a long press does, which is the way in for keyboards and screen readers. */
export function SlotBlock({ block, color, text, onChoose }: Props): ReactNode {
  const { slot, top, height, lane, lanes, overlaps } = block;
  const formats = useFormats();
  const wide = useIsWide();
  const type = wide ? { fontSize: 13, lineHeight: 17 } : { fontSize: 11, lineHeight: 14 };
  const places = text.places(slot);
  // The name takes the lines that the time and the place leave.
  const lines = Math.floor((height - FRAME) / (type.lineHeight * useTextScale()));
  const nameLines = Math.max(1, lines - (places.length > 0 ? 2 : 1));
  // Without AM or PM, which the hours at the side already tell.
  const [start] = formats.clock(slot.start).split(/\s/);
  const spoken = [slot.subject, ...text.details(slot), ...(overlaps ? [text.overlapMark] : [])];

  return (
    <Box
      className="absolute p-px"
      style={{ top, height, left: `${(100 * lane) / lanes}%`, width: `${100 / lanes}%` }}
    >
      <Touchable
        aria-label={spoken.join(', ')}
        onPress={() => onChoose(slot)}
        onLongPress={() => onChoose(slot)}
        className="flex-1 overflow-hidden rounded-lg bg-page"
      >
        <Box className="h-[3px]" style={{ backgroundColor: color }} />
        <Box
          className={classes('flex-1 pt-1', wide ? 'px-2' : 'pl-1')}
          style={{ backgroundColor: color + TINT }}
        >
          <Text weight="semibold" numberOfLines={nameLines} className="text-left" style={type}>
            {wide ? slot.subject : hyphenate(slot.subject)}
          </Text>
          <Text tone="muted" numberOfLines={1} style={type}>
            {wide ? text.times(slot) : start}
          </Text>
          <Text tone="muted" numberOfLines={1} style={type} className={classes(overlaps && 'pr-4')}>
            {wide ? places.join(' · ') : places[0]}
          </Text>
        </Box>
        {overlaps && (
          <Box className="absolute bottom-0.5 right-1">
            <Icon name="warning" size={12} tone="caution" />
          </Box>
        )}
      </Touchable>
    </Box>
  );
}
