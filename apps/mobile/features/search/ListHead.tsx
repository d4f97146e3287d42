import type { BookLayout, OutlineEntry, WordForm } from '@textbook/book-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/modals';
import { Box, Chip, Text, useFormats } from '@/components/ui';
import type { Found, HitRef } from './found';
import { PassageCard } from './PassageCard';
import { totalOf, type Shown } from './sections';

export function Overline({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="overline" tone="muted" className="shrink">
      {children}
    </Text>
  );
}

/** "Best matches", or what they lack of the query. */
export function BestHeading({ without }: { without: readonly string[] }): ReactNode {
  const { t } = useTranslation('reader');
  const words = without.join(', ');
  return <Overline>{words ? t('search.bestWithout', { words }) : t('search.best')}</Overline>;
}

interface OfferProps {
  forms: readonly WordForm[];
  suggestion: string | null;
  onQuery: (query: string) => void;
}

/** Other things to search for: another spelling, and the word's other forms. */
export function Offers({ forms, suggestion, onQuery }: OfferProps): ReactNode {
  const { t } = useTranslation('reader');
  const formats = useFormats();
  if (!suggestion && forms.length === 0) return null;
  return (
    <Box className="flex-row flex-wrap gap-x-2 pb-1">
      {suggestion && (
        <Chip
          icon="search"
          label={t('search.suggestion', { word: suggestion })}
          onPress={() => onQuery(suggestion)}
        />
      )}
      {forms.map(({ word, count }) => (
        <Chip
          key={word}
          label={t('search.otherForm', { word, total: formats.number(count) })}
          onPress={() => onQuery(word)}
        />
      ))}
    </Box>
  );
}

interface BestProps {
  layout: BookLayout;
  found: Found;
  current: HitRef | null;
  onHit: (hit: HitRef) => void;
}

export function BestMatches({ layout, found: { best }, current, onHit }: BestProps): ReactNode {
  if (best.passages.length === 0) return null;
  return (
    <Box className="gap-2 pb-2 pt-1.5">
      <BestHeading without={best.without} />
      {best.passages.map((passage, index) => (
        <PassageCard
          key={index}
          {...{ layout, passage }}
          current={current?.list === 'best' && current.index === index}
          onPress={() => onHit({ list: 'best', index })}
        />
      ))}
    </Box>
  );
}

type FilterProps = Pick<Shown, 'groups' | 'chapter'> & {
  onChoose: (chapter: OutlineEntry | null) => void;
};

/** Heads the list of every hit, and narrows it to a chapter. */
export function ChapterFilter({ groups, chapter, onChoose }: FilterProps): ReactNode {
  const { t } = useTranslation('reader');
  const formats = useFormats();
  const all = [...groups.exact, ...groups.near];
  const chapters = [
    ...new Set(all.flatMap((group) => (group.listing ? [] : (group.chapter ?? [])))),
  ];
  if (all.length === 0) return null;

  function choose(): void {
    const choices = [null, ...chapters.sort((a, b) => a.page - b.page)];
    showMenu({
      title: t('search.filter'),
      actions: choices.map((choice) => {
        const total = totalOf(all.filter((group) => !choice || group.chapter === choice));
        return {
          icon: choice === chapter ? 'radio-button-on' : 'radio-button-off',
          label: `${choice?.title ?? t('search.allChapters')} (${formats.number(total)})`,
          onPress: () => onChoose(choice),
        };
      }),
    });
  }

  return (
    <Box className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
      <Overline>{t('search.inPageOrder')}</Overline>
      {(chapters.length > 1 || chapter) && (
        <Chip icon="filter" label={chapter?.title ?? t('search.allChapters')} onPress={choose} />
      )}
    </Box>
  );
}
