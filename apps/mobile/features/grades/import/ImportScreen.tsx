import {
  findSheet,
  importLimits,
  readPastedCells,
  readSheetFile,
  UnreadableSheet,
  type GradeTable,
  type Sheet,
} from '@textbook/gradebook';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Routes } from '@/components/navigation';
import { Button, Notice, Row, RowGroup, Screen, Text, TextField, toast } from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { readText } from '@/platform/clipboard';
import { pickFiles } from '@/platform/pickFile';
import { usePaste } from '@/platform/usePaste';
import { ArchivedNotice } from '../ArchivedNotice';
import { forGroup } from '../guards';
import { useGradeTable } from '../useGradebook';
import { pastedCells } from './pastedCells';
import { PreviewScreen } from './PreviewScreen';

/** Android calls a CSV file by several types, so the picker shows every file. */
const ANY_FILE = '*/*';

type Source =
  { sheets: Sheet[]; chosen?: Sheet } | { refusal: UnreadableSheet['reason'] } | undefined;

function refusalOf(error: unknown): Source {
  if (error instanceof UnreadableSheet) return { refusal: error.reason };
  throw error;
}

function fromText(text: string, table: GradeTable): Source {
  try {
    const sheets = readPastedCells(text, table);
    return { sheets, chosen: sheets[0] };
  } catch (error) {
    return refusalOf(error);
  }
}

/** Asks for a file or pasted cells, and for a tab where that is in doubt. Then shows the preview. */
export const ImportScreen = forGroup<Routes['ImportScores']>(function Import({
  group,
  assessmentId,
}) {
  const { t } = useTranslation('sheets');
  const { local } = useAccount();
  const table = useGradeTable(group);
  const into = table.columns.find(({ assessment }) => assessment.id === assessmentId)?.assessment;
  const [text, setText] = useState('');
  const [reading, setReading] = useState(false);
  const [source, setSource] = useState<Source>(() => {
    const cells = local.get(pastedCells, group.id);
    return cells === undefined ? undefined : fromText(cells, table);
  });
  useEffect(() => void local.set(pastedCells, group.id, undefined), [local, group.id]);
  const { sheets = [], chosen } = source && 'sheets' in source ? source : {};

  usePaste((cells) => {
    if (chosen || text || !/[\t\r\n]/.test(cells.trim())) return false;
    setSource(fromText(cells, table));
    return true;
  });

  async function readClipboard(): Promise<void> {
    const cells = await readText();
    if (cells.trim()) setSource(fromText(cells, table));
    else toast.info(t('source.emptyClipboard'));
  }

  async function readFile(): Promise<void> {
    const [file] = await pickFiles(ANY_FILE);
    if (!file) return;
    setReading(true);
    try {
      if (file.size > importLimits.bytes) throw new UnreadableSheet('tooLarge');
      // A cloud drive can state an old size, so one byte more shows whether it is too large after all.
      const sheets = await readSheetFile(await file.firstBytes(importLimits.bytes + 1), table);
      setSource({ sheets, chosen: findSheet(sheets, table, into?.id) });
    } catch (error) {
      setSource(refusalOf(error));
    } finally {
      file.release();
      setReading(false);
    }
  }

  const frame = { title: t('title'), subline: into?.title ?? group.name };
  if (group.archived) {
    return (
      <Screen {...frame}>
        <ArchivedNotice group={group} />
      </Screen>
    );
  }
  if (chosen) {
    return (
      <PreviewScreen
        {...frame}
        groupId={group.id}
        table={table}
        sheet={chosen}
        into={into?.id}
        hasTabs={sheets.length > 1}
        onChangeSource={() => setSource({ sheets })}
      />
    );
  }
  return (
    <Screen
      {...frame}
      footer={
        text.trim() !== '' && (
          <Button label={t('source.preview')} onPress={() => setSource(fromText(text, table))} />
        )
      }
    >
      {sheets.length > 1 ? (
        <RowGroup title={t('source.whichTab')}>
          {sheets.map((sheet) => (
            <Row
              key={sheet.name}
              label={sheet.name}
              onPress={() => setSource({ sheets, chosen: sheet })}
            />
          ))}
        </RowGroup>
      ) : (
        <Text tone="muted">{t('source.intro')}</Text>
      )}
      <Notice
        tone="danger"
        message={source && 'refusal' in source ? t(`source.${source.refusal}`) : undefined}
      />
      <Button
        icon="document-outline"
        label={t('source.file')}
        busy={reading}
        onPress={() => attempt(readFile())}
      />
      <Button
        variant="secondary"
        icon="clipboard-outline"
        label={t('source.clipboard')}
        onPress={readClipboard}
      />
      <TextField
        label={t('source.cells')}
        hint={t('source.cellsHint')}
        rows={4}
        value={text}
        onChange={setText}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
});
