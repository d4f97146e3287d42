import { useNavigation } from '@react-navigation/native';
import type { Comment, Group } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Text, TwoPane, useIsWide } from '@/components/ui';
import { useAccount } from '@/data';
import { writeAt } from '@/features/comments';
import { attempt } from '@/features/errors';
import { OpenedPost } from './PostScreen';

interface Chosen {
  postId: string;
  commentId: string;
}

/** Opens a question on its own screen, or on a wide one in the pane, where it stays once answered. */
export function useOpenQuestion(): {
  chosen?: Chosen;
  open(group: Group, question: Comment): void;
} {
  const account = useAccount();
  const { navigate } = useNavigation();
  const wide = useIsWide();
  const [chosen, setChosen] = useState<Chosen>();
  return {
    chosen: wide ? chosen : undefined,
    open(group, { id: commentId, postId, questionState }) {
      if (group.teaches && questionState === 'open') {
        void attempt(writeAt(account, { postId, parentId: commentId }));
      }
      if (wide) setChosen({ postId, commentId });
      else navigate('Post', { postId, commentId });
    },
  };
}

interface Props {
  chosen?: Chosen;
  /** Whether there is a question to choose. */
  any: boolean;
  /** The list. */
  children: ReactNode;
}

export function QuestionPanes({ chosen, any, children }: Props): ReactNode {
  const { t } = useTranslation('wall');
  const detail = chosen ? (
    <OpenedPost inPane key={chosen.commentId} {...chosen} />
  ) : (
    <Box className="flex-1 items-center justify-center bg-page">
      {any && <Text tone="muted">{t('questions.choose')}</Text>}
    </Box>
  );
  return <TwoPane list={children} detail={detail} listWidth={440} />;
}
