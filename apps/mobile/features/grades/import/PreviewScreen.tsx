import type { GradeTable, ImportPreview, Sheet } from '@textbook/gradebook';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/modals';
import { useGoBack } from '@/components/navigation';
import { Button, Column, Notice, Screen, Segmented, Text } from '@/components/ui';
import { useAccount } from '@/data';
import { describeError, useRequest } from '@/features/errors';
import { ChangeList } from './ChangeList';
import { ColumnDialog } from './ColumnDialog';
import { changesIn, runImport } from './importing';
import { MissingDialog } from './MissingDialog';
import { Questions } from './Questions';
import { SheetTable } from './SheetTable';
import { StudentSheet } from './StudentSheet';
import { useImport } from './useImport';

/** Each is a write of its own, and more would take a phone too long to send. */
const MAX_CHANGES = 10_000;

interface Props {
  title: string;
  subline: string;
  groupId: string;
  table: GradeTable;
  sheet: Sheet;
  into: string | undefined;
  hasTabs: boolean;
  onChangeSource: () => void;
}

function whyNothing({
  columns,
  rows,
  placements,
}: ImportPreview): 'noColumn' | 'noStudent' | 'allThere' | 'noMarks' {
  if (!columns.some(({ assessment }) => assessment)) return 'noColumn';
  if (!rows.some(({ student }) => student)) return 'noStudent';
  return placements.length > 0 ? 'allThere' : 'noMarks';
}

export function PreviewScreen({
  groupId,
  table,
  sheet,
  into,
  hasTabs,
  onChangeSource,
  ...frame
}: Props): ReactNode {
  const { t } = useTranslation(['sheets', 'common']);
  const account = useAccount();
  const goBack = useGoBack();
  const state = useImport(sheet, table, into);
  const { preview, layout } = state;
  const { phase, run, mayLeave } = useRequest({ unsaved: state.isCorrected });
  const [view, setView] = useState<'sheet' | 'changes'>('sheet');
  const [open, setOpen] = useState<{ column: number } | { row: number } | 'missing'>();
  const [failure, setFailure] = useState<string>();
  const close = (): void => setOpen(undefined);
  const changes = changesIn(preview);
  const count = changes.length;
  const replaced = changes.filter(({ effect }) => effect === 'replaces').length;
  const created = preview.created.length;
  const isTooMany = count > MAX_CHANGES;
  const summary = [
    created > 0 && t('summary.creates', { count: created }),
    replaced > 0 && t('summary.replaces', { count: replaced }),
    count + created === 0 && t(`summary.${whyNothing(preview)}`),
    isTooMany && t('summary.tooMany', { count: MAX_CHANGES }),
  ].filter(Boolean);

  function apply(): void {
    setFailure(undefined);
    run(() => runImport(account, groupId, preview), goBack).catch((error) =>
      setFailure(describeError(error)),
    );
  }

  const openMenu = (): void =>
    showMenu({
      title: sheet.name || frame.title,
      actions: [
        {
          icon: 'swap-horizontal',
          label: t('transpose'),
          onPress: () => state.rearrange({ transposed: !layout.transposed }),
        },
        {
          icon: 'documents-outline',
          label: t(hasTabs ? 'otherTab' : 'otherSheet'),
          onPress: async () => (await mayLeave()) && onChangeSource(),
        },
      ],
    });

  return (
    <Screen
      title={frame.title}
      subline={hasTabs ? `${frame.subline} · ${sheet.name}` : frame.subline}
      actions={[{ icon: 'ellipsis-horizontal', label: t('common:more'), onPress: openMenu }]}
      width="wide"
      scroll={false}
      footer={
        <>
          <Notice tone="danger" message={failure} />
          {summary.length > 0 && (
            <Text
              variant="label"
              tone={replaced > 0 || isTooMany ? 'caution' : 'muted'}
              aria-live="polite"
              className="text-center"
            >
              {summary.join(' ')}
            </Text>
          )}
          <Button
            label={count > 0 ? t('apply', { count }) : t('import')}
            disabled={count + created === 0 || isTooMany}
            busy={phase !== 'idle'}
            onPress={apply}
          />
        </>
      }
    >
      <Column className="pb-2">
        <Segmented
          label={t('view')}
          hideLabel
          options={(['sheet', 'changes'] as const).map((value) => ({
            value,
            label: t(`views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      </Column>
      {view === 'sheet' ? (
        <SheetTable
          key={String(layout.transposed)}
          preview={preview}
          header={<Questions state={state} onOpen={setOpen} />}
          onColumn={(column) => setOpen({ column })}
          onRow={(row) => setOpen({ row })}
        />
      ) : (
        <ChangeList preview={preview} />
      )}
      {open === 'missing' && <MissingDialog state={state} onClose={close} />}
      {typeof open === 'object' && 'column' in open && (
        <ColumnDialog state={state} index={open.column} onClose={close} />
      )}
      {typeof open === 'object' && 'row' in open && (
        <StudentSheet state={state} index={open.row} onClose={close} />
      )}
    </Screen>
  );
}
