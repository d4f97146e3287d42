import type { RefObject } from 'react';
import type { View } from 'react-native';

type UseScrollLock = (view: RefObject<View | null>, isLocked: () => boolean) => void;

/** On a phone, a gesture that has begun keeps the touch from a scroll view by itself. */
export const useScrollLock: UseScrollLock = () => undefined;
