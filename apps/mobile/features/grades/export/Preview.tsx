import { layOut, type Block, type TableBlock } from '@textbook/gradebook';
import { Fragment, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Box, Card, classes, RoundIcon, Text, useTextScale } from '@/components/ui';
import { FORMAT_ICONS } from './FormatTiles';
import { fileNameOf, type ExportJob } from './handOver';

const ROWS_SHOWN = 6;
const WIDTHS = { text: 104, figure: 84, average: 72 };
const LINE_STYLES = {
  title: { variant: 'heading' },
  subtitle: { variant: 'label', tone: 'accent' },
  heading: { variant: 'label', tone: 'accent' },
  note: { variant: 'caption', tone: 'muted' },
  body: { variant: 'caption' },
} as const;

/** So that no word is broken, short of one as long as an address. */
function roomForWords(texts: string[]): number {
  const lengths = texts.flatMap((text) => text.split(/\s/)).map(({ length }) => length);
  return Math.min(140, 20 + 7.5 * Math.max(...lengths));
}

function TableExcerpt({ columns, rows, notes, total }: TableBlock): ReactNode {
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
  const noteWidth = widths.reduce((sum, width) => sum + width, 0);
  const row = (cells: string[], key: number | string, shaded = false): ReactNode => (
    <Box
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
    </Box>
  );
  return (
    <Box className="gap-1">
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow pt-1">
        <Box role="table" className="grow">
          {row(
            columns.map(({ heading }) => heading),
            'header',
            true,
          )}
          {shown.map((cells, index) => (
            <Fragment key={index}>
              {row(cells, index)}
              {notes?.[index] ? (
                <Box role="row" className="border-b border-hairline">
                  <Text
                    role="cell"
                    variant="caption"
                    tone="muted"
                    className="px-2 py-1.5"
                    style={{ width: noteWidth }}
                  >
                    {notes[index]}
                  </Text>
                </Box>
              ) : null}
            </Fragment>
          ))}
          {total && row(total, 'total', true)}
        </Box>
      </ScrollView>
      {rows.length > ROWS_SHOWN && (
        <Text variant="caption" tone="muted">
          {t('export.moreRows', { count: rows.length - ROWS_SHOWN })}
        </Text>
      )}
    </Box>
  );
}

function Body({ block }: { block: Block }): ReactNode {
  switch (block.type) {
    case 'table':
      return <TableExcerpt {...block} />;
    case 'tiles':
      return (
        <Box className="flex-row flex-wrap gap-2 pt-1">
          {block.tiles.map(({ label, value }) => (
            <Box key={label} className="grow basis-20 justify-between rounded-xl bg-field p-2.5">
              <Text variant="caption">{label}</Text>
              <Text variant="heading">{value}</Text>
            </Box>
          ))}
        </Box>
      );
    case 'chart':
      return (
        <Box
          role="img"
          aria-label={block.description}
          className="h-16 flex-row items-end border-b border-hairline"
        >
          {block.bars.map(({ percent }, index) => (
            <Box key={index} className="flex-1 items-center" style={{ height: `${percent}%` }}>
              <Box className="w-3/5 max-w-8 flex-1 rounded-t-sm bg-accent" />
            </Box>
          ))}
        </Box>
      );
    case 'signatures':
      return (
        <Box className="flex-row gap-2 pt-6">
          {block.captions.map((caption) => (
            <Box key={caption} className="flex-1 border-t border-muted pt-1">
              <Text variant="caption" tone="muted">
                {caption}
              </Text>
            </Box>
          ))}
        </Box>
      );
  }
}

/** The file's name and the start of each of its parts, from the layout that is printed. */
export function Preview(job: ExportJob): ReactNode {
  const { t } = useTranslation('grades');
  const {
    table,
    options,
    choices: { format },
  } = job;
  const { header, blocks } = useMemo(() => {
    const rows = options.content === 'reports' ? table.rows.slice(0, 1) : table.rows;
    const [chapter] = layOut({ ...table, rows }, options).chapters;
    const starts =
      chapter?.blocks.filter((block) => block.type !== 'table' || !block.continues) ?? [];
    if (format !== 'xlsx') return { ...chapter, blocks: starts };
    // A spreadsheet's table has neither the title block nor the totals.
    return {
      blocks: starts.map((block, index) => ({
        ...block,
        total: undefined,
        ...(index === 0 && { lines: [] }),
      })),
    };
  }, [table, format, options]);
  const topLine = format === 'xlsx' ? t('export.live') : header?.left;

  return (
    <Card>
      <Box className="flex-row items-center gap-3">
        <RoundIcon name={FORMAT_ICONS[format]} tone="onAccent" />
        <Text variant="label" className="flex-1">
          {fileNameOf(job)}
        </Text>
      </Box>
      {topLine ? (
        <Text variant="caption" tone="muted">
          {topLine}
        </Text>
      ) : null}
      {blocks.map((block, index) => (
        <Box key={index} className="gap-1">
          {block.lines.map(({ style, text }) => (
            <Text key={style} {...LINE_STYLES[style]}>
              {text}
            </Text>
          ))}
          <Body block={block} />
        </Box>
      ))}
    </Card>
  );
}
