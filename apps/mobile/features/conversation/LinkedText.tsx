import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { Text, toast } from '@/components/ui';
import { i18n } from '@/locales';
import { openLink } from '@/platform/links';
import { splitAtLinks } from './links';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
}

/** Opens an address outside the app, and says so if nothing on the device can. */
function visit(url: string): void {
  openLink(url).catch(() => toast.error(i18n.t('conversation:cannotOpen')));
}

/** What a user wrote. Web addresses can be tapped; all else stays text. */
export function LinkedText({ text, tone, ...props }: Props): ReactNode {
  const spans = useMemo(() => splitAtLinks(text), [text]);
  return (
    <Text tone={tone} {...props}>
      {spans.map(({ text: words, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            tone={tone ?? 'accent'}
            className="underline"
            onPress={() => visit(url)}
          >
            {words}
          </Text>
        ) : (
          words
        ),
      )}
    </Text>
  );
}
