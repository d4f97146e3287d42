import type { PageStructure, PageText } from '@textbook/book-text';
import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { Box } from '@/components/ui';
import { useShortcuts } from '@/platform/useShortcuts';
import { usePaper } from '../appearance/paper';
import type { StageRef } from '../stage/Stage';
import { TextPage, type TextPageProps } from './TextPage';
import { stepSize, useTypography } from './typography';

interface Props extends Omit<TextPageProps, 'text' | 'typography' | 'paper'> {
  /** `undefined` while it is read. */
  text: (PageText & PageStructure) | undefined;
  ref: Ref<StageRef>;
}

/** The page in view as flowing text. It lies over the stage, and takes its keys and zoom buttons. */
export function TextView({ ref, text, ...props }: Props): ReactNode {
  const { page, inFront, onTurn } = props;
  const paper = usePaper();
  const [typography, change] = useTypography();

  const zoomBy = (steps: number): void => change({ size: stepSize(typography.size, steps) });
  useImperativeHandle(ref, () => ({ zoomBy }));
  useShortcuts(
    inFront
      ? {
          ArrowRight: () => onTurn(1),
          ArrowLeft: () => onTurn(-1),
          '+': () => zoomBy(1),
          '=': () => zoomBy(1),
          '-': () => zoomBy(-1),
        }
      : {},
  );

  return (
    <Box className="absolute inset-0 overflow-hidden" style={{ backgroundColor: paper.ground }}>
      {text && <TextPage key={page} {...props} {...{ text, typography, paper }} />}
    </Box>
  );
}
