import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Touchable } from '@/components/ui';
import { defineLocal, useAccount, useLocal } from '@/data';
import { LinkedText } from './LinkedText';

/** By post or comment. Kept outside the rows, which a list recycles. */
const unfolded = defineLocal<true>('unfoldedTexts', { volatile: true });

interface Props {
  id: string;
  text: string;
  /** What shows until "Show more" is pressed, or `null` to show it all. See `foldedStart`. */
  start: string | null;
  /** Only makes a larger target, so a screen reader needs another way to the same action. */
  onPress?: () => void;
}

export function FoldedText({ start, ...props }: Props): ReactNode {
  return start === null ? <Words {...props} /> : <Folded {...props} start={start} />;
}

function Folded({ id, text, start, onPress }: Props & { start: string }): ReactNode {
  const { t } = useTranslation('wall');
  const { local } = useAccount();
  const whole = useLocal(unfolded, id) ?? false;
  return (
    <>
      <Words text={whole ? text : `${start} …`} onPress={onPress} />
      <Button
        compact
        variant="plain"
        label={t(whole ? 'post.less' : 'post.more')}
        className="-my-2 -ml-3.5 self-start"
        onPress={() => local.set(unfolded, id, whole ? undefined : true)}
      />
    </>
  );
}

function Words({ text, onPress }: Pick<Props, 'text' | 'onPress'>): ReactNode {
  if (!onPress) return <LinkedText text={text} />;
  return (
    <Touchable role={undefined} accessible={false} tabIndex={-1} onPress={onPress}>
      <LinkedText text={text} />
    </Touchable>
  );
}
