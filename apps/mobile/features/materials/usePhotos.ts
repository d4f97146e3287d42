import { maxCount } from '@textbook/contract';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { Photo } from '@/platform/photo';
import { pickPhotos, type PhotoSource } from '@/platform/photoPicker';
import { discardOriginal, shrinkPhoto } from '@/platform/shrinkPhoto';

export type TurnedPhoto = Photo & { turns: number };

interface Photos {
  photos: TurnedPhoto[];
  busy: boolean;
  /** Why the last choice did not all come through. */
  problem: 'denied' | 'unreadable' | 'tooMany' | undefined;
  add(source: PhotoSource): Promise<void>;
  turn(photo: TurnedPhoto): void;
  remove(photo: TurnedPhoto): void;
}

/** The photos that are to become a PDF. Their files go when the component does. */
export function usePhotos(): Photos {
  const [photos, setPhotos] = useState<TurnedPhoto[]>([]);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Photos['problem']>();
  const made = useRef<Photo[]>(undefined);
  useEffect(() => {
    made.current = [];
    return () => {
      for (const photo of made.current ?? []) photo.release();
      made.current = undefined;
    };
  }, []);

  async function keep(original: string): Promise<void> {
    const photo = await shrinkPhoto(original);
    if (!made.current) return photo.release();
    made.current.push(photo);
    setPhotos((earlier) => [...earlier, { ...photo, turns: 0 }]);
  }

  async function pick(source: PhotoSource): Promise<void> {
    const room = maxCount.photos - photos.length;
    const originals = await pickPhotos(source, room);
    if (originals === 'denied') return setProblem('denied');
    setBusy(true);
    // One at a time, since each is decoded at its full size. Browsers ignore the limit.
    for (const [index, original] of originals.entries()) {
      if (index >= room) setProblem('tooMany');
      else if (made.current) await keep(original).catch(() => setProblem('unreadable'));
      discardOriginal(original);
    }
  }

  return {
    ...{ photos, busy, problem },
    async add(source) {
      setProblem(undefined);
      // Chrome before 113 never answers when its picker is cancelled.
      setBusy(Platform.OS !== 'web');
      await pick(source).catch(() => setProblem('unreadable'));
      setBusy(false);
    },
    turn: (photo) =>
      setPhotos((all) =>
        all.map((one) => (one.uri === photo.uri ? { ...one, turns: (one.turns + 1) % 4 } : one)),
      ),
    remove: (photo) => setPhotos((all) => all.filter(({ uri }) => uri !== photo.uri)),
  };
}
