import { editBetween, type Material, type MaterialDetails } from '@textbook/contract';
import { useRef, useState } from 'react';
import { defineLocal, hasCode, selectRecord, useRecord, type Account } from '@/data';
import { newId } from '@/platform/ids';
import { replaceFile, sendPdf, type Sending } from './sendPdf';

/** By the file's size and name, so that they are known again after the form or the app has closed. */
const unansweredUploads = defineLocal<{ id: string; sentAt: number }>('unansweredUploads');

/** Any later, the same file is taken to be meant as another material. */
const REPEAT_WITHIN_MS = 24 * 60 * 60 * 1000;

function unansweredId({ local, clock }: Account, key: string): string | undefined {
  const { id, sentAt = 0 } = local.get(unansweredUploads, key) ?? {};
  return clock.now().getTime() - sentAt < REPEAT_WITHIN_MS ? id : undefined;
}

/** Gives the material with this id, holding this file, whatever an earlier attempt left there. */
async function storeFile(
  sending: Sending,
  id: string,
  details: MaterialDetails,
): Promise<Material> {
  if (selectRecord(sending.account.store.getState(), 'materials', id)) {
    return replaceFile(sending, id);
  }
  const fields = { ...details, id, groupIds: JSON.stringify(details.groupIds) };
  const material = await sendPdf(sending, 'uploadMaterial', {}, fields);
  if (material.deleted) return storeFile(sending, newId(), details);
  return material.sizeBytes === sending.file.size ? material : replaceFile(sending, id);
}

interface NewMaterial {
  /** However often it is tried, it makes one material, with the last file and details. */
  upload(sending: Sending, details: MaterialDetails): Promise<Material>;
  /** What an attempt made, though its reply was lost. */
  arrived: Material | undefined;
}

export function useNewMaterial(): NewMaterial {
  const [shownLostId, showLostId] = useState<string>();
  // A ref too, since the next of several files is sent by the same render.
  const lostId = useRef<string>(undefined);
  const setLostId = (id: string | undefined): void => showLostId((lostId.current = id));
  const groupsSent = useRef(new Set<string>());

  async function correct(
    { account }: Sending,
    material: Material,
    details: MaterialDetails,
  ): Promise<Material> {
    // Groups that this form never showed keep the material.
    const unseen = material.groupIds.filter((id) => !groupsSent.current.has(id));
    const body = editBetween<MaterialDetails>(material, {
      ...details,
      groupIds: [...details.groupIds, ...unseen],
    });
    if (Object.keys(body).length === 0) return material;
    return account.call('updateMaterial', { params: { id: material.id }, body });
  }

  const upload: NewMaterial['upload'] = async (sending, details) => {
    const { account, file, signal } = sending;
    const key = `${file.size}:${file.name}`;
    const earlierId = lostId.current ?? unansweredId(account, key);
    const id = earlierId ?? newId();
    // On a full disk it is still known until the app closes.
    const remember = (value?: { id: string; sentAt: number }): Promise<void> =>
      account.local.set(unansweredUploads, key, value).catch(() => undefined);

    await remember({ id, sentAt: account.clock.now().getTime() });
    for (const groupId of details.groupIds) groupsSent.current.add(groupId);
    try {
      const material = await correct(sending, await storeFile(sending, id, details), details);
      setLostId(undefined);
      await remember(undefined);
      return material;
    } catch (error) {
      if (earlierId || (!signal.aborted && hasCode(error, 'noConnection'))) setLostId(id);
      else await remember(undefined);
      // Progress is reported late, so the last byte may have left before the cancel.
      if (signal.aborted && !earlierId) {
        await account.call('deleteMaterial', { params: { id } }).catch(() => undefined);
      }
      throw error;
    }
  };

  return { upload, arrived: useRecord('materials', shownLostId ?? '') };
}
