import { useNavigation } from '@react-navigation/native';
import type { Group } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/modals';
import { Box, Button, Card, IconButton, RoundIcon, Tag, Text } from '@/components/ui';
import { useAccount, useGroupIsWhole, useRecord } from '@/data';
import {
  anyIsOpen,
  CommentText,
  deleteComment,
  QuoteCard,
  type Reports,
} from '@/features/comments';
import { Ago, copyWords } from '@/features/conversation';
import { attempt, Unfetched } from '@/features/errors';
import { useDeleteCommentsAction, useMuteAction } from '@/features/groups';
import { usePersonIn } from '@/features/people';
import { useNames } from './useNames';

/** A reported comment as it was written, with what its teacher can do about it. */
export function ReportCard({ group, reports }: { group: Group; reports: Reports }): ReactNode {
  const { t } = useTranslation(['activity', 'comments']);
  const account = useAccount();
  const { navigate } = useNavigation();
  const [{ commentId, postId, authorId, body, quote, createdAt }] = reports;
  const comment = useRecord('comments', commentId, postId);
  const author = useRecord('members', authorId ?? '', group.id);
  const name = usePersonIn(group)(authorId).label;
  const reporterIds = reports.flatMap(({ reporterId }) => reporterId ?? []);
  const reporters = useNames(group, reporterIds);
  const muteAction = useMuteAction(group);
  const deleteAllAction = useDeleteCommentsAction(group);
  const open = anyIsOpen(reports);
  if (!useGroupIsWhole(group.id)) return <Unfetched />;

  const openMenu = (): void =>
    showMenu({
      title: name,
      actions: [
        !!comment && {
          icon: 'chatbubbles-outline',
          label: t('report.show'),
          onPress: () => navigate('Post', { postId, commentId }),
        },
        { icon: 'copy-outline', label: t('comments:copy'), onPress: () => copyWords(body) },
        author?.status === 'active' && !group.archived && muteAction(author),
        !!author && deleteAllAction(author.userId),
      ],
    });

  return (
    <Card role="article" className="!p-3.5">
      <Box className="flex-row gap-3">
        <RoundIcon name="flag" size={36} tone={open ? 'danger' : 'muted'} />
        <Box className="flex-1 gap-1">
          <Text variant="label" weight="semibold">
            {t('report.title', { name })}
          </Text>
          <Text variant="caption" tone="muted">
            <Text tone="accent">{group.name}</Text> · <Ago when={createdAt} />
            {reporters.count > 0 && ` · ${t('report.by', reporters)}`}
          </Text>
        </Box>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={t('report.options', { name })}
          className="-mr-2 -mt-2"
          onPress={openMenu}
        />
      </Box>
      {quote && <QuoteCard quote={quote} />}
      <Box className="gap-1 rounded-xl bg-field p-3">
        <CommentText id={commentId} body={body} />
      </Box>
      {(!comment || !open) && (
        <Box className="flex-row flex-wrap gap-2">
          {!comment && <Tag tone="muted" icon="trash-outline" label={t('comments:deleted')} />}
          {!open && <Tag tone="muted" icon="checkmark" label={t('report.closed')} />}
        </Box>
      )}
      {open && (
        <Box className="flex-row flex-wrap gap-2">
          {comment && (
            <Button
              compact
              variant="danger"
              label={t('comments:remove.action')}
              className="grow"
              onPress={() => deleteComment(account, comment)}
            />
          )}
          <Button
            compact
            variant="secondary"
            label={t(comment ? 'report.keep' : 'report.close')}
            className="grow"
            onPress={() => attempt(account.call('closeReports', { params: { id: commentId } }))}
          />
        </Box>
      )}
    </Card>
  );
}
