import { toast } from '@/components/ui';
import { i18n } from '@/locales';
import { copyText } from '@/platform/clipboard';

/** Copies a text, and says so. */
export async function copyWords(text: string): Promise<void> {
  if (await copyText(text)) toast.success(i18n.t('conversation:copied'));
}
