import type { Material, MaterialDetails } from '@textbook/contract';
import type { Account } from '@/data';

const sorted = (ids: string[]): string => [...ids].sort().join();

/** Sends only what differs, so that a new title cannot undo a share made meanwhile by a post. */
export async function changeDetails(
  account: Account,
  from: Material,
  to: MaterialDetails,
): Promise<Material> {
  const body = {
    ...(to.title !== from.title && { title: to.title }),
    ...(to.subject !== from.subject && { subject: to.subject }),
    ...(sorted(to.groupIds) !== sorted(from.groupIds) && { groupIds: to.groupIds }),
  };
  if (Object.keys(body).length === 0) return from;
  return account.call('updateMaterial', { params: { id: from.id }, body });
}
