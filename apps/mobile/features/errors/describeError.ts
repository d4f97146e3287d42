import { toast } from '@/components/ui';
import { ApiError } from '@/data';
import { i18n } from '@/locales';
import { reportCrash } from '@/platform/crashReports';
import { StorageError } from '@/platform/transfer';

/** What to tell the user about a failure. One that is the app's own fault is reported. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return i18n.t(`api.${error.code}`, { ns: 'errors' });
  if (error instanceof StorageError) return i18n.t('noSpace', { ns: 'errors' });
  reportCrash(error);
  return i18n.t('unknown', { ns: 'errors' });
}

/** For an action that has no form to show its failure in: `account.call(…).catch(toastError)`. */
export function toastError(error: unknown): void {
  toast.error(describeError(error));
}

/** The same, where what follows depends on whether it worked. */
export async function attempt(work: Promise<unknown>): Promise<boolean> {
  try {
    await work;
    return true;
  } catch (error) {
    toastError(error);
    return false;
  }
}
