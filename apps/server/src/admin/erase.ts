import { eraseAccount } from '../features/accounts';
import { dismissClasses } from '../features/groups';
import type { Settings } from '../settings';
import { accountOf, transact } from './accounts';
import { printable } from './support';

const WITH_GROUPS = 'with-groups';

/** As if they had deleted it themselves, and their support requests too. */
export function erase(settings: Settings, email: string, extent?: string): Promise<string> {
  if (extent && extent !== WITH_GROUPS) throw new Error(`Expected ${WITH_GROUPS}, not "${extent}"`);
  return transact(settings, async (write) => {
    const user = await accountOf(write.db, email);
    const classes = await dismissClasses(write, user.id);
    if (classes.length > 0 && !extent) {
      const remedy = `Run hand-over first, or add ${WITH_GROUPS} to end them and erase their grades`;
      throw new Error(printable(`${user.email} still teaches ${classes.join(', ')}. ${remedy}`));
    }
    await write.db.deleteFrom('supportRequests').where('email', '=', user.email).execute();
    await eraseAccount(write, user.id);
    return 'The account is erased. The running server removes its files.';
  });
}
