import { routes, type Call, type Material } from '@textbook/contract';
import { readReply, type Account } from '@/data';
import type { Attempt } from '@/features/errors';
import type { PickedFile, Upload } from '@/platform/pickFile';

export interface ChosenPdf extends PickedFile {
  /** The app made it from photos. */
  photos?: boolean;
}

export interface Sending extends Attempt, Pick<Upload, 'onProgress'> {
  account: Account;
  file: ChosenPdf;
}

function jsonOrNothing(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

export async function sendPdf<Name extends 'uploadMaterial' | 'replaceMaterialFile'>(
  { account, file, signal, commit, ...sending }: Sending,
  name: Name,
  call: Call<Name>,
  fields: Record<string, string> = {},
): Promise<Material> {
  function onProgress(bytes: number): void {
    if (bytes >= file.size) commit();
    sending.onProgress(bytes);
  }
  const { method } = routes[name];
  const reply = await account.transfer(name, { ...call, signal, onProgress }, (transfer) =>
    file.upload({
      ...transfer,
      method,
      fields: { ...fields, ...(file.photos && { photos: 'true' }) },
    }),
  );
  commit();
  const material = readReply('getMaterial', reply.status, jsonOrNothing(reply.body));
  await account.applyReply(name, material);
  return material;
}

/** Safe to repeat: the same bytes make no new version. */
export function replaceFile(sending: Sending, id: string): Promise<Material> {
  return sendPdf(sending, 'replaceMaterialFile', { params: { id } });
}
