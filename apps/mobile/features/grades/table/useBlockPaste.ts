import { useIsFocused } from '@react-navigation/native';
import { placeBlock, type GradeTable } from '@textbook/gradebook';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { usePaste } from '@/platform/usePaste';
import { enterChanges, revertChanges, type Change } from '../changes';
import { useOpenImport } from '../import/pastedCells';
import { useProblemText } from '../useProblemText';
import type { Place } from './cursor';

export interface History {
  record(changes: Change[]): void;
  /** Takes back the last edit, or the given one. */
  undo(changes?: Change[]): void;
}

export function useHistory(groupId: string): History {
  const account = useAccount();
  const edits = useRef<Change[][]>([]);
  return {
    record: (changes) => void edits.current.push(changes),
    undo(changes = edits.current.at(-1) ?? []) {
      edits.current = edits.current.filter((edit) => edit !== changes);
      void attempt(revertChanges(account, groupId, changes));
    },
  };
}

interface Options {
  groupId: string;
  table: GradeTable;
  cursor: Place;
  history: History;
  /** Whether the cursor, and no other field, is to take this text. */
  takes(text: string): boolean;
}

/** Marks alone fill the cells from the cursor on. With names, they go to the import's preview. */
export function useBlockPaste({ groupId, table, cursor, history, takes }: Options): void {
  const { t } = useTranslation(['sheets', 'common']);
  const account = useAccount();
  const problemText = useProblemText();
  const openImport = useOpenImport(groupId);
  const focused = useIsFocused();

  async function enter(changes: Change[], replaced: number): Promise<void> {
    await enterChanges(account, groupId, changes);
    history.record(changes);
    const count = changes.length;
    toast.success(
      replaced > 0 ? t('table.pastedOver', { count, replaced }) : t('table.pasted', { count }),
      {
        label: t('common:undo'),
        onPress: () => history.undo(changes),
      },
    );
  }

  usePaste((text) => {
    if (!focused || !takes(text)) return false;
    const block = placeBlock(text, table, cursor.row, cursor.column);
    if ('placements' in block) {
      const { placements } = block;
      const replaced = placements.filter(({ effect }) => effect === 'replaces').length;
      if (placements.length > 0) void attempt(enter(placements, replaced));
    } else if (block.problem === 'hasWords') {
      if (!/[\t\r\n]/.test(text.trim())) return false;
      openImport(text);
    } else if (block.problem === 'doesNotFit') toast.error(t('table.doesNotFit'));
    else
      toast.error(
        t('table.notPasted', {
          cell: block.cell,
          reason: problemText(block.problem, block.maxScore),
        }),
      );
    return true;
  });
}
