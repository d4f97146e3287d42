import { printedLabel, type BookLayout } from '@textbook/book-text';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

export type PageName = (
  layout: Pick<BookLayout, 'labels'> | string | undefined,
  page: number,
) => string;

/**
 * Names a page by its printed number, then by its position in the file where that differs:
 * "Page 45 · PDF 57". It takes the book's layout or the page's own label. Without either, only the
 * position is known.
 */
export function usePageName(): PageName {
  const { t } = useTranslation('reader');
  return useCallback(
    (layout, page) => {
      if (!layout) return t('pageOfFile', { page });
      if (typeof layout === 'string') {
        return t(layout === String(page) ? 'page' : 'pagePrinted', { page, label: layout });
      }
      const label = printedLabel(layout, page);
      if (label) return t('pagePrinted', { page, label });
      // A cover or plate without a number must not pass for the page that is printed with its position.
      const mistakable = !layout.labels[page - 1] && layout.labels.includes(String(page));
      return t(mistakable ? 'pageOfFile' : 'page', { page });
    },
    [t],
  );
}
