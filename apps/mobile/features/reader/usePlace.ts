import { useEffect, useReducer } from 'react';
import { useAccount } from '@/data';
import { openingTimes, readingPositions } from '@/features/downloads';
import { move, openAt, readingPage, type Move, type Place } from './place';
import { leadsSomewhere, type ReaderParams } from './routes';

export interface Placing extends Place {
  turn: (step: number) => void;
  jump: (page: number) => void;
  /** A jump by a link, whose way back leads to the link. */
  follow: (page: number) => void;
  /** Gives up the way back. */
  stay: () => void;
}

/** The page in view, kept on the device as it changes. */
export function usePlace(materialId: string, pageCount: number, opening: ReaderParams): Placing {
  const { local, clock } = useAccount();
  const [place, dispatch] = useReducer(
    (now: Place, action: Move) => move(now, action, pageCount),
    undefined,
    () =>
      openAt(
        pageCount,
        local.get(readingPositions, materialId),
        opening.page,
        leadsSomewhere(opening),
      ),
  );

  const reading = readingPage(place);
  useEffect(() => {
    // A full disk must not stop anyone reading.
    local.set(readingPositions, materialId, reading).catch(() => undefined);
  }, [local, materialId, reading]);

  const { visiting } = place;
  useEffect(() => {
    if (!visiting) local.set(openingTimes, materialId, +clock.now()).catch(() => undefined);
  }, [local, clock, materialId, visiting]);

  return {
    ...place,
    turn: (step) => dispatch({ type: 'turn', step }),
    jump: (page) => dispatch({ type: 'jump', page }),
    follow: (page) => dispatch({ type: 'follow', page }),
    stay: () => dispatch({ type: 'stay' }),
  };
}
