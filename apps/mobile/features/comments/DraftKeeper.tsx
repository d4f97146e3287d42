import { useEffect } from 'react';
import { useAccount } from '@/data';
import { keepRepliesReachable } from './drafts';

/** Looks after unsent replies, whether or not their thread is open. */
export function DraftKeeper(): null {
  const account = useAccount();
  useEffect(() => keepRepliesReachable(account), [account]);
  return null;
}
