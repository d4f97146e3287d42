import { useTranslation } from 'react-i18next';
import { useFormats } from '@/components/ui';

/** "27 results · 1 note". Notes are counted apart, since next and previous pass them by. */
export function useSummary(): (hits: number, notes: number) => string {
  const { t } = useTranslation('reader');
  const formats = useFormats();
  return (hits, notes) => {
    const inBook = t('search.count', { count: hits, total: formats.number(hits) });
    const inNotes = t('search.notes', { count: notes });
    return notes === 0 ? inBook : hits === 0 ? inNotes : `${inBook} · ${inNotes}`;
  };
}
