import {
  editBetween,
  routes,
  type Call,
  type Material,
  type MaterialDetails,
} from '@textbook/contract';
import { readReply, type Account } from '@/data';
import type { PickedFile, Upload } from '@/platform/pickFile';

export interface Sending extends Pick<Upload, 'signal' | 'onProgress'> {
  account: Account;
  file: PickedFile;
  /** The same for each attempt at one file, so that a lost reply does not make two materials. */
  uploadId: string;
}

function jsonOrNothing(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

async function send<Name extends 'uploadMaterial' | 'replaceMaterialFile'>(
  { account, file, signal, onProgress }: Sending,
  name: Name,
  call: Call<Name>,
  fields: Record<string, string> = {},
): Promise<Material> {
  // A small request finds a stale token or a dead connection before 200 MB does.
  await account.catchUp();
  const { method } = routes[name];
  const reply = await account.transfer(name, { ...call, signal, onProgress }, (transfer) =>
    file.upload({ ...transfer, method, fields }),
  );
  const material = readReply('getMaterial', reply.status, jsonOrNothing(reply.body));
  await account.applyReply(name, material);
  return material;
}

export async function uploadMaterial(
  sending: Sending,
  details: MaterialDetails,
): Promise<Material> {
  const fields = { ...details, id: sending.uploadId, groupIds: JSON.stringify(details.groupIds) };
  const material = await send(sending, 'uploadMaterial', {}, fields);
  // A retry is answered with the first attempt's material, and the form may have changed since.
  const body = editBetween(material, details);
  if (Object.keys(body).length === 0) return material;
  return sending.account.call('updateMaterial', { params: { id: material.id }, body });
}

export function replaceFile(sending: Sending, id: string): Promise<Material> {
  return send(sending, 'replaceMaterialFile', { params: { id } });
}
