import { printedNumber, type BookLayout } from '@textbook/book-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { classes, EmptyState, List, Text, Touchable } from '@/components/ui';
import { usePageName } from '@/components/usePageName';

const INDENT = 16;
const DEEPEST_INDENT = 4;
/** Rows kept above the current one as the list opens. */
const LEAD = 4;

interface Props {
  layout: BookLayout;
  page: number;
  onJump: (page: number) => void;
}

export function OutlineList({ layout, page, onJump }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const pageName = usePageName();
  const { outline } = layout;
  const start = Math.max(0, ...outline.map((entry) => (entry.page <= page ? entry.page : 0)));
  const current = outline.findIndex((entry) => entry.page === start);

  return (
    <List
      data={outline}
      extraData={current}
      gap={0}
      initialScrollIndex={current > 2 * LEAD ? current - LEAD : undefined}
      ListEmptyComponent={
        <EmptyState
          icon="list"
          title={t('contents.noOutline')}
          message={t('contents.noOutlineAdvice')}
        />
      }
      renderItem={({ item: { title, depth, page: to }, index }) => (
        <Touchable
          aria-label={`${title}, ${pageName(layout, to)}`}
          aria-current={index === current}
          onPress={() => onJump(to)}
          className={classes(
            'min-h-11 flex-row items-center gap-3 rounded-xl py-2 pr-3',
            index === current && 'bg-accent/20',
          )}
          style={{ paddingLeft: 12 + Math.min(depth, DEEPEST_INDENT) * INDENT }}
        >
          <Text
            variant={depth === 0 ? 'body' : 'label'}
            weight={depth === 0 ? 'semibold' : 'regular'}
            numberOfLines={3}
            className="flex-1"
          >
            {title}
          </Text>
          <Text variant="label" tone="muted">
            {printedNumber(layout, to)}
          </Text>
        </Touchable>
      )}
    />
  );
}
