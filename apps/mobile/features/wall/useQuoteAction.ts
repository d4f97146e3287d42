import { useNavigation } from '@react-navigation/native';
import type { Quote } from '@textbook/contract';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/modals';
import { toast, type IconName } from '@/components/ui';
import { selectGroupIsWhole, selectRecords, useAccount, useRecord } from '@/data';
import { startQuestion } from '@/features/comments';
import { draftQuote } from '@/features/composer';
import { attempt } from '@/features/errors';
import { useGroups, useMayPost, useTaughtGroups } from '@/features/groups';
import { postToAskOn } from './feed';

interface QuoteAction {
  label: string;
  icon: IconName;
  run(quote: Quote): void;
}

/** What a passage of a book can become: its owner's post, or a member's question. */
export function useQuoteAction(materialId: string): QuoteAction | null {
  const { t } = useTranslation(['wall', 'errors', 'common']);
  const account = useAccount();
  const { navigate } = useNavigation();
  const material = useRecord('materials', materialId);
  const mayPost = useMayPost();
  const teaches = useTaughtGroups().length > 0;
  const sharing = useGroups().filter(
    ({ id, archived }) => !archived && material?.groupIds.includes(id),
  );

  function post(quote: Quote): void {
    // With several groups to choose from, none is chosen for the teacher.
    const groupIds = sharing.length === 1 ? sharing.map(({ id }) => id) : [];
    void attempt(draftQuote(account, quote, groupIds));
    navigate('Compose', { from: materialId });
  }

  function ask(quote: Quote): void {
    const allowed = sharing.filter(({ muted }) => !muted);
    if (!allowed.every(({ id }) => selectGroupIsWhole(account.store.getState(), id))) {
      return toast.info(t('common:unfetched.group'));
    }
    const actions = allowed.flatMap(({ id, name }) => {
      const postId = postToAskOn(
        selectRecords(account.store.getState(), 'posts', id),
        materialId,
      )?.id;
      if (!postId) return [];
      const onPress = (): void => {
        void attempt(startQuestion(account, postId, quote));
        navigate('Post', { postId });
      };
      return { icon: 'people-outline' as const, label: name, onPress };
    });
    const [only] = actions;
    if (actions.length > 1) showMenu({ title: t('quote.chooseGroup'), actions });
    else if (only) only.onPress();
    else toast.info(t(allowed.length > 0 ? 'quote.noPost' : 'errors:api.muted'));
  }

  if (material && mayPost(material)) {
    return teaches ? { label: t('quote.post'), icon: 'megaphone-outline', run: post } : null;
  }
  return sharing.length > 0
    ? { label: t('quote.ask'), icon: 'help-circle-outline', run: ask }
    : null;
}
