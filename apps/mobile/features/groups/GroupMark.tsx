import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { selectRecords, useAccountState } from '@/data';
import { marksOf, type Mark } from './marks';

const sharedMarks = weakMapMemoize(marksOf);
const NO_MARK: Mark = { color: 'transparent', letters: '' };

export function useGroupMark(groupId: string): Mark {
  return useAccountState(
    (state) => sharedMarks(selectRecords(state, 'groups'))[groupId] ?? NO_MARK,
  );
}

/** A class's letters on its colour. */
export function GroupMark({ groupId, size }: { groupId: string; size: number }): ReactNode {
  const { color, letters } = useGroupMark(groupId);
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: color }}
    >
      <Text
        weight="semibold"
        tone="onAccent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {letters}
      </Text>
    </View>
  );
}
