import { useTranslation } from 'react-i18next';
import { useFormats } from '@/components/ui';

type Counts = Record<'exact' | 'near' | 'notes', number>;

/** "27 results · 4 nearby · 1 note". Each is counted apart, as next and previous keep to one list. */
export function useSummary(): (counts: Counts) => string {
  const { t } = useTranslation('reader');
  const formats = useFormats();
  return ({ exact, near, notes }) => {
    const count = exact || near;
    return [
      (count > 0 || notes === 0) && t('search.count', { count, total: formats.number(count) }),
      exact > 0 && near > 0 && t('search.nearCount', { count: near, total: formats.number(near) }),
      notes > 0 && t('search.notes', { count: notes }),
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
