import {
  rangesIn,
  rangeText,
  type BookLayout,
  type Link,
  type PageStructure,
  type PageText,
} from '@textbook/book-text';
import { useMemo, type ReactNode } from 'react';
import { Touchable } from '@/components/ui';
import { usePageName } from '@/components/usePageName';
import { usePaper } from '../appearance/paper';
import { usePageBox } from '../stage/pageBox';

interface Props {
  layout: BookLayout;
  text: PageText & PageStructure;
  onFollow: (link: Link) => void;
}

/** Underlines a page's links, and offers them to keyboards and screen readers. Taps are the stage's. */
export function PageLinks({ layout, text, onFollow }: Props): ReactNode {
  const { width, height } = usePageBox().frame;
  const { link: color } = usePaper();
  const pageName = usePageName();
  const words = useMemo(
    () =>
      text.links.map(({ rect }) => rangesIn(text, [rect]).map((range) => rangeText(text, range))),
    [text],
  );

  return text.links.map((link, index) => (
    <Touchable
      key={index}
      role="link"
      aria-label={[
        ...(words[index] ?? []),
        'url' in link ? link.url : pageName(layout, link.page),
      ].join(', ')}
      pointerEvents="none"
      onPress={() => onFollow(link)}
      style={{
        position: 'absolute',
        left: link.rect.x * width,
        top: link.rect.y * height,
        width: link.rect.w * width,
        height: link.rect.h * height,
        borderBottomWidth: 0.5,
        borderColor: `${color}66`,
      }}
    />
  ));
}
