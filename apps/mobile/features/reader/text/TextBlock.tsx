import { sliceShown, spansOf, type FlowBlock, type Link, type Style } from '@textbook/book-text';
import { memo, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { shallowEqual } from 'react-redux';
import { MeasuredText } from '@/platform/text/MeasuredText';
import type { MeasuredTextRef } from '@/platform/text/types';
import type { Paper } from '../appearance/paper';
import { dress, type Layer } from './layers';
import { fontOf, type Typography } from './typography';
import type { FlowLayout } from './useFlowLayout';

/** In multiples of the text's size: a marker's room, and each step into an inner list. */
const INDENT = 1.4;
const MAX_DEPTH = 3;

interface Props {
  block: FlowBlock;
  styles: readonly Style[];
  /** Those that touch the block. */
  layers: readonly Layer[];
  language: string;
  typography: Typography;
  paper: Paper;
  layout: FlowLayout;
  /** Left out where the block has no link, so that it need not be drawn again. */
  onLink?: (link: Link) => void;
}

function sameProps({ layers, ...before }: Props, { layers: next, ...now }: Props): boolean {
  const sameLayers =
    layers.length === next.length && layers.every((layer, at) => shallowEqual(layer, next[at]));
  return sameLayers && shallowEqual(before, now);
}

/** A heading, paragraph, item, caption, listing or footnote. */
export const TextBlock = memo(function TextBlock(props: Props): ReactNode {
  const { block, paper, typography } = props;
  const { kind, markerLength, depth, rtl } = block;
  if (kind === 'code') {
    return (
      <View style={{ padding: 10, borderRadius: 8, backgroundColor: `${paper.muted}1a` }}>
        <Piece {...props} from={0} />
      </View>
    );
  }
  if (kind !== 'item') return <Piece {...props} from={0} />;
  const indent = INDENT * typography.size;
  const setIn = { [rtl ? 'paddingRight' : 'paddingLeft']: Math.min(depth, MAX_DEPTH) * indent };
  return (
    <View style={{ flexDirection: rtl ? 'row-reverse' : 'row', ...setIn }}>
      {markerLength > 0 && (
        <Piece {...props} from={0} to={markerLength} style={{ minWidth: indent }} />
      )}
      <Piece {...props} from={markerLength} style={{ flex: 1 }} />
    </View>
  );
}, sameProps);

function Piece(props: Props & { from: number; to?: number; style?: ViewStyle }): ReactNode {
  const { block, from, to, layout, onLink } = props;
  const view = useRef<View>(null);
  const text = useRef<MeasuredTextRef>(null);
  const shown = useMemo(() => sliceShown(block, from, to), [block, from, to]);
  useLayoutEffect(() => layout.add({ shown, view, text }), [layout, shown]);

  const spans = spansOf(shown, props.styles, props.layers);
  return (
    <View ref={view} collapsable={false} style={props.style}>
      <MeasuredText
        ref={text}
        spans={spans.map((span) => dress(span, block.kind, onLink))}
        font={fontOf(block, props.typography, props.paper)}
        rtl={block.rtl}
        heading={block.kind === 'heading'}
        language={props.language}
        onMeasured={layout.changed}
      />
    </View>
  );
}
