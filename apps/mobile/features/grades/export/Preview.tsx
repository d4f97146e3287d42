import {
  fileStem,
  layOut,
  type ExportOptions,
  type GradeTable,
  type Section,
} from '@textbook/gradebook';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card, classes, RoundIcon, Text, useTextScale } from '@/components/ui';
import type { Choices } from './choices';
import { FORMAT_ICONS } from './FormatTiles';

const ROWS_SHOWN = 6;
const WIDTHS = { text: 104, figure: 84, average: 72 };
const LINE_STYLES = {
  title: { variant: 'heading' },
  subtitle: { variant: 'label', tone: 'accent' },
  heading: { variant: 'label', tone: 'accent' },
  note: { variant: 'caption', tone: 'muted' },
} as const;

/** So that no word is broken, short of one as long as an address. */
function roomForWords(texts: string[]): number {
  const lengths = texts.flatMap((text) => text.split(/\s/)).map(({ length }) => length);
  return Math.min(140, 20 + 7.5 * Math.max(...lengths));
}

function Excerpt({ section: { lines, columns, rows, total } }: { section: Section }): ReactNode {
  const { t } = useTranslation('grades');
  const textScale = useTextScale();
  const shown = rows.slice(0, ROWS_SHOWN);
  const widths = columns.map(
    ({ heading, holds }, index) =>
      Math.max(
        WIDTHS[holds],
        roomForWords([heading, ...shown.map((cells) => cells[index] ?? '')]),
      ) * textScale,
  );
  const row = (cells: string[], key: number | string, shaded = false): ReactNode => (
    <View
      key={key}
      role="row"
      className={classes(
        'flex-row',
        shaded ? 'items-end rounded-lg bg-field' : 'border-b border-hairline',
      )}
    >
      {columns.map(({ holds, width }, index) => (
        <Text
          key={index}
          role={key === 'header' ? 'columnheader' : 'cell'}
          variant="caption"
          weight={shaded || holds === 'average' ? 'semibold' : 'regular'}
          className={classes('px-2 py-1.5', holds === 'text' ? 'text-left' : 'text-right')}
          style={{ width: widths[index], flexGrow: width }}
        >
          {cells[index]}
        </Text>
      ))}
    </View>
  );
  return (
    <View className="gap-1">
      {lines.map(({ style, text }) => (
        <Text key={style} {...LINE_STYLES[style]}>
          {text}
        </Text>
      ))}
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow pt-1">
        <View role="table" className="grow">
          {row(
            columns.map(({ heading }) => heading),
            'header',
            true,
          )}
          {shown.map((cells, index) => row(cells, index))}
          {total && row(total, 'total', true)}
        </View>
      </ScrollView>
      {rows.length > ROWS_SHOWN && (
        <Text variant="caption" tone="muted">
          {t('export.moreRows', { count: rows.length - ROWS_SHOWN })}
        </Text>
      )}
    </View>
  );
}

interface Props {
  table: GradeTable;
  format: Choices['format'];
  options: ExportOptions;
}

/** The file's name, and the start of its table and of its comments, from the layout that is printed. */
export function Preview({ table, format, options }: Props): ReactNode {
  const excerpts = useMemo(() => {
    const rows = options.content === 'reports' ? table.rows.slice(0, 1) : table.rows;
    const { sections } = layOut({ ...table, rows }, options);
    // Only comments have no total. A spreadsheet has neither the title block nor the totals.
    return sections
      .filter(({ total }, index) => index === 0 || !total)
      .map((section) =>
        format === 'xlsx' && section.total ? { ...section, lines: [], total: undefined } : section,
      );
  }, [table, format, options]);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <RoundIcon name={FORMAT_ICONS[format]} tone="onAccent" />
        <Text variant="label" className="flex-1">{`${fileStem(table, options)}.${format}`}</Text>
      </View>
      {excerpts.map((section, index) => (
        <Excerpt key={index} section={section} />
      ))}
    </Card>
  );
}
