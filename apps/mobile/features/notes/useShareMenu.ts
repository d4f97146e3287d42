import { legalPart, PAPERS } from '@textbook/gradebook';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/modals';
import { toast } from '@/components/ui';
import { localPaper } from '@/locales/paper';
import { copyText } from '@/platform/clipboard';
import { sharePdf } from '@/platform/print';
import { canShareText, shareText } from '@/platform/shareText';
import { digestHtml, digestText, PRINT_MARGIN, type Digest } from './digest';

/** Offers the ways to take notes out of the app. All of them work offline. */
export function useShareMenu(): (digest: Digest) => void {
  const { t, i18n } = useTranslation(['library', 'reader']);
  const failed = (): void => toast.error(t('notes.shareFailed'));

  async function copy(digest: Digest): Promise<void> {
    if (await copyText(digestText(digest))) toast.success(t('reader:marks.copied'));
    else toast.error(t('reader:marks.notCopied'));
  }

  const print = (digest: Digest): Promise<void> =>
    sharePdf({
      ...PAPERS[localPaper()],
      name: `${t('notes.file', { title: legalPart(digest.title) }).trim()}.pdf`,
      html: digestHtml(digest, i18n.language),
      margin: PRINT_MARGIN,
    });

  return (digest) =>
    showMenu({
      title: t('notes.share'),
      message: t('notes.count', { count: digest.chapters.flatMap(({ notes }) => notes).length }),
      actions: [
        canShareText && {
          icon: 'share-outline',
          label: t('notes.shareText'),
          onPress: () => shareText(digestText(digest)).catch(failed),
        },
        { icon: 'copy-outline', label: t('notes.copyText'), onPress: () => copy(digest) },
        {
          icon: 'print-outline',
          label: t('notes.print'),
          onPress: () => print(digest).catch(failed),
        },
      ],
    });
}
