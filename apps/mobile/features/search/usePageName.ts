import { printedLabel, type BookLayout } from '@textbook/book-text';
import { useTranslation } from 'react-i18next';

/** "Page 57", or "Page 57 · printed 45" where the book numbers it otherwise. */
export function usePageName(): (layout: BookLayout, page: number) => string {
  const { t } = useTranslation('reader');
  return (layout, page) => {
    const label = printedLabel(layout, page);
    return label ? t('pagePrinted', { page, label }) : t('page', { page });
  };
}
