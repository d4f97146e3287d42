import { useEffect, useReducer } from 'react';
import { defineLocal, useAccount } from '@/data';
import { move, openAt, type Move, type Place } from './place';

const readingPositions = defineLocal<number>('readingPositions');

export interface Placing extends Place {
  turn: (step: number) => void;
  jump: (page: number) => void;
}

/** The page in view, kept on the device as it changes. */
export function usePlace(materialId: string, pageCount: number, wanted?: number): Placing {
  const { local } = useAccount();
  const [place, dispatch] = useReducer(
    (now: Place, action: Move) => move(now, action, pageCount),
    undefined,
    () => openAt(pageCount, local.get(readingPositions, materialId), wanted),
  );

  useEffect(() => {
    // A full disk must not stop anyone reading.
    local.set(readingPositions, materialId, place.page).catch(() => undefined);
  }, [local, materialId, place.page]);

  return {
    ...place,
    turn: (step) => dispatch({ type: 'turn', step }),
    jump: (page) => dispatch({ type: 'jump', page }),
  };
}
