import { editBetween, type Call, type Routes, type RouteName } from '@textbook/contract';
import { useRef } from 'react';
import { useAccount } from './providers';

type PatchRoute = {
  [Name in RouteName]: Routes[Name]['method'] extends 'PATCH' ? Name : never;
}[RouteName];

/** The edit that turns each of several versions of a record into `wanted`. */
function editFrom<Values extends object>(versions: Values[], wanted: Values): object {
  const edit: Record<string, unknown> = {};
  for (const version of versions) {
    for (const [field, change] of Object.entries(editBetween(version, wanted))) {
      const sets = [edit[field], change] as ({ add?: string[]; remove?: string[] } | undefined)[];
      const all = (part: 'add' | 'remove'): string[] => [
        ...new Set(sets.flatMap((set) => set?.[part] ?? [])),
      ];
      const isSet = Array.isArray(wanted[field as keyof Values]) && !Array.isArray(change);
      edit[field] = isSet ? { add: all('add'), remove: all('remove') } : change;
    }
  }
  return edit;
}

/**
 * Saves a form that edits a shared record: sends what differs from the values that the form opened
 * with, and nothing if nothing does. `opened` is read once, so a live record can be passed.
 * `others` are further versions to bring in line, such as what an earlier attempt created.
 */
export function usePatch<Name extends PatchRoute, Values extends object>(
  name: Name,
  opened: Values | undefined,
): (call: Omit<Call<Name>, 'body'>, values: Values, ...others: Values[]) => Promise<void> {
  const account = useAccount();
  const versions = useRef(opened ? [opened] : []);
  return async (call, values, ...others) => {
    const body = editFrom([...versions.current, ...others], values);
    if (Object.keys(body).length === 0) return;
    // If the reply is lost this may be what the server has, and the user may yet change it back.
    versions.current.push(values);
    await account.call(name, { ...call, body } as Call<Name>);
  };
}
