import { useTranslation } from 'react-i18next';
import { useAccountState } from '@/data';

/** What to say where nothing is new. Without its server, a device cannot know that it is up to date. */
export function useUpToDate(): string {
  const { t } = useTranslation(['activity', 'groups']);
  const live = useAccountState(({ sync }) => sync.status === 'live');
  return t(live ? 'groups:upToDate' : 'nothingNew');
}
