import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { paperColors } from '../marks/colors';
import { usePageBox } from '../stage/pageBox';
import { Upright } from '../stage/Upright';
import type { Handle } from './selection';

const KNOB = 12;
const STEM = 1;

/** Only their picture: the stage's own gestures move them. */
export function Handles({ handles }: { handles: readonly Handle[] }): ReactNode {
  const { frame } = usePageBox();
  return handles.map(({ end, tip, root, outward }) => (
    <Fragment key={end}>
      <View
        style={{
          position: 'absolute',
          left: Math.min(tip.x, root.x) * frame.width - STEM / 2,
          top: Math.min(tip.y, root.y) * frame.height - STEM / 2,
          width: Math.abs(tip.x - root.x) * frame.width + STEM,
          height: Math.abs(tip.y - root.y) * frame.height + STEM,
          backgroundColor: paperColors.handle,
        }}
      />
      <Upright at={tip} size={2 * KNOB}>
        <View
          testID={`${end}-handle`}
          style={{
            left: ((1 + outward.x) * KNOB) / 2,
            top: ((1 + outward.y) * KNOB) / 2,
            width: KNOB,
            height: KNOB,
            borderRadius: KNOB,
            backgroundColor: paperColors.handle,
          }}
        />
      </Upright>
    </Fragment>
  ));
}
