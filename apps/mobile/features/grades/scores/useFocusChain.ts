import type { RosterEntry } from '@textbook/gradebook';
import { useEffect, useMemo, useRef, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import type { ListRef } from '@/components/ui';

export interface FocusChain {
  /** A ref for this student's field. */
  attach(studentId: string, input: TextInput | null): void;
  /** Moves to the student so many rows on. Past the last, it closes the keyboard. */
  move(studentId: string, step: 1 | -1): void;
}

/** Takes the cursor from row to row of a virtual list, and keeps its row above the keyboard. */
export function useFocusChain(
  roster: RosterEntry[],
  list: RefObject<ListRef<RosterEntry> | null>,
): FocusChain {
  const inputs = useRef(new Map<string, TextInput>());
  /** A field that is to be focused as soon as the list has drawn it. */
  const awaited = useRef<string>(undefined);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const index = roster.findIndex(({ student }) => inputs.current.get(student.id)?.isFocused());
      if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    });
    return () => subscription.remove();
  }, [roster, list]);

  return useMemo(
    () => ({
      attach(studentId, input) {
        if (!input) return void inputs.current.delete(studentId);
        inputs.current.set(studentId, input);
        if (awaited.current !== studentId) return;
        awaited.current = undefined;
        input.focus();
      },
      move(studentId, step) {
        const index = roster.findIndex(({ student }) => student.id === studentId) + step;
        const next = roster[index]?.student.id;
        const input = next === undefined ? undefined : inputs.current.get(next);
        // Until the next field exists, keys must not land in this one.
        if (input) input.focus();
        else inputs.current.get(studentId)?.blur();
        awaited.current = input ? undefined : next;
        if (next) void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
      },
    }),
    [roster, list],
  );
}
