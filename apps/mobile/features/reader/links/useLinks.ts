import type { Link, Rect } from '@textbook/book-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/modals';
import { toast } from '@/components/ui';
import { openLink } from '@/platform/links';
import type { Placing } from '../usePlace';

/** How much of the page below a link's target is brought into view with it. */
const TARGET_HEIGHT = 0.2;

interface Links {
  follow: (link: Link) => void;
  /** Where on the page in view the last link led. */
  target: Rect | undefined;
}

/** A link inside the book leaves a way back. One to the web shows its address first. */
export function useLinks(place: Placing): Links {
  const { t } = useTranslation('reader');
  const [followed, setFollowed] = useState<{ page: number; y: number }>();
  if (followed && followed.page !== place.page) setFollowed(undefined);

  async function leaveFor(url: string): Promise<void> {
    const mail = /^mailto:/i.test(url);
    const confirmed = await confirm({
      icon: mail ? 'mail-outline' : 'open-outline',
      title: t(mail ? 'links.mailTitle' : 'links.webTitle'),
      message: mail ? url.slice('mailto:'.length) : url,
      confirmLabel: t('links.open'),
    });
    if (confirmed) await openLink(url).catch(() => toast.error(t('links.noApp')));
  }

  return {
    follow(link) {
      if ('url' in link) return void leaveFor(link.url);
      place.follow(link.page);
      setFollowed(link);
    },
    target: followed && { x: 0.5, y: followed.y, w: 0, h: TARGET_HEIGHT },
  };
}
