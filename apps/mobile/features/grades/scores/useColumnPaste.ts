import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Assessment } from '@textbook/contract';
import { defineLocal, useAccount } from '@/data';
import { usePaste } from '@/platform/usePaste';

/** By assessment: cells on their way to the paste screen. Too long, and too private, for an address. */
export const pastedCells = defineLocal<string>('pastedCells', { volatile: true });

/** Several cells pasted on the score table go to the preview, not into one student's field. */
export function useColumnPaste({ id: assessmentId, groupId }: Assessment, enabled: boolean): void {
  const { local } = useAccount();
  const { navigate } = useNavigation();
  const focused = useIsFocused();
  usePaste((text) => {
    if (!enabled || !focused || !/[\t\r\n]/.test(text.trim())) return false;
    void local.set(pastedCells, assessmentId, text);
    navigate('PasteScores', { groupId, assessmentId });
    return true;
  });
}
