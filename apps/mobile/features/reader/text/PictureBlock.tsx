import {
  blockText,
  type Block,
  type PageSize,
  type PageText,
  type Rect,
} from '@textbook/book-text';
import { firstCharacters, type Annotation } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Box, Text, Touchable } from '@/components/ui';
import { useBlockPicture } from '@/features/downloads';
import { Toned } from '@/platform/pdf/Toned';
import { papers, type Paper } from '../appearance/paper';
import { colorOf } from '../marks/colors';
import type { Tint } from '../marks/Ink';
import { washOf } from './layers';
import { PaperButton } from './pageParts';
import { PictureViewer } from './PictureViewer';

/** Of the words in a picture, screen readers get this many characters. */
const MAX_LABEL = 1000;
/** A picture with a character to every so many square points of the page is a table, formula or diagram. */
const MAX_AREA_PER_CHARACTER = 4000;
const FILL = { width: '100%', height: '100%' } as const;

interface PictureProps {
  materialId: string;
  page: number;
  text: PageText;
  block: Block;
  marks: readonly Annotation[];
  tints: readonly Tint[];
}

interface Props extends PictureProps {
  /** Points of the screen for each of the page, at which its type is as large as the text's. */
  scale: number;
  paper: Paper;
  onOpen: () => void;
  onShowPage: () => void;
}

const sizeOf = ({ block: { rect }, text: { size } }: PictureProps): PageSize => ({
  width: rect.w * size.width,
  height: rect.h * size.height,
});

/** A figure, table or formula, cut from the page. */
export function PictureBlock(props: Props): ReactNode {
  const { materialId, page, text, block, scale, paper } = props;
  const { t } = useTranslation('textView');
  const picture = useBlockPicture(materialId, page, block);

  if (picture.status === 'missing') {
    return (
      <Box
        className="gap-2 rounded-xl border border-dashed p-3"
        style={{ borderColor: paper.muted }}
      >
        <Text variant="caption" className="text-center" style={{ color: paper.muted }}>
          {t('picture.missing')}
        </Text>
        <PaperButton
          label={t('showPage')}
          icon="document-outline"
          paper={paper}
          onPress={props.onShowPage}
        />
      </Box>
    );
  }

  const { width, height } = sizeOf(props);
  // A photograph would make no sense as a negative.
  const drawn = (block.end - block.start) * MAX_AREA_PER_CHARACTER >= width * height;
  const ground = paper.dark && !drawn ? papers.white : paper;
  const words = firstCharacters(blockText(text, block), MAX_LABEL);
  return (
    <Touchable
      aria-label={words ? t('picture.open', { words }) : t('picture.openPlain')}
      onPress={props.onOpen}
      className="min-h-11 items-center justify-center"
    >
      <Box style={{ width: '100%', maxWidth: width * scale }}>
        <View style={{ aspectRatio: width / height, overflow: 'hidden' }}>
          {picture.status === 'ready' && <InkedImage {...props} uri={picture.uri} paper={ground} />}
        </View>
      </Box>
    </Touchable>
  );
}

/** The same over the whole screen, in the book's own colours. */
export function LargePicture(props: PictureProps & { onClose: () => void }): ReactNode {
  const picture = useBlockPicture(props.materialId, props.page, props.block);
  return (
    <PictureViewer size={sizeOf(props)} onClose={props.onClose}>
      {picture.status === 'ready' && (
        <InkedImage {...props} uri={picture.uri} paper={papers.white} />
      )}
    </PictureViewer>
  );
}

function InkedImage(props: PictureProps & { uri: string; paper: Paper }): ReactNode {
  const { uri, block, marks, tints, paper } = props;
  const inked = [
    ...marks.map((mark) => ({ name: mark.kind, rects: mark.rects, color: colorOf(mark) })),
    ...tints,
  ];
  return (
    <>
      <Toned tone={paper.name} style={FILL}>
        <Image aria-hidden source={{ uri }} resizeMode="stretch" fadeDuration={0} style={FILL} />
      </Toned>
      <PictureInk tints={inked} frame={block.rect} paper={paper} />
    </>
  );
}

/** The marks and hits that lie in a picture, where they are on the page. */
function PictureInk(props: { tints: readonly Tint[]; frame: Rect; paper: Paper }): ReactNode {
  const { tints, frame, paper } = props;
  const percent = (part: number, whole: number): `${number}%` => `${(100 * part) / whole}%`;
  const inside = ({ x, y, w, h }: Rect): boolean =>
    Math.abs(x + w / 2 - frame.x - frame.w / 2) < frame.w / 2 &&
    Math.abs(y + h / 2 - frame.y - frame.h / 2) < frame.h / 2;
  return tints.flatMap(({ name, rects, color, ring }, tint) =>
    rects.filter(inside).map(({ x, y, w, h }, index) => (
      <View
        key={`${tint} ${index}`}
        testID={`ink-${name}`}
        style={{
          position: 'absolute',
          left: percent(x - frame.x, frame.w),
          top: percent(y - frame.y, frame.h),
          width: percent(w, frame.w),
          height: percent(h, frame.h),
          backgroundColor: washOf(`${color.slice(0, 7)}55`, paper),
          ...(ring && { outlineColor: ring, outlineWidth: 2, outlineStyle: 'solid' }),
        }}
      />
    )),
  );
}
