import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Assessment } from '@textbook/contract';
import { defineLocal, useAccount } from '@/data';
import { usePaste } from '@/platform/usePaste';

/** By group: cells on their way to the import. Too long, and too private, for an address. */
export const pastedCells = defineLocal<string>('pastedCells', { volatile: true });

export function useOpenImport(groupId: string, assessmentId?: string): (cells: string) => void {
  const { local } = useAccount();
  const { navigate } = useNavigation();
  return (cells) => {
    void local.set(pastedCells, groupId, cells);
    navigate('ImportScores', assessmentId ? { groupId, assessmentId } : { groupId });
  };
}

/** Several cells pasted on an assessment go to the preview, not into one student's field. */
export function useColumnPaste({ id, groupId }: Assessment, enabled: boolean): void {
  const openImport = useOpenImport(groupId, id);
  const focused = useIsFocused();
  usePaste((text) => {
    if (!enabled || !focused || !/[\t\r\n]/.test(text.trim())) return false;
    openImport(text);
    return true;
  });
}
