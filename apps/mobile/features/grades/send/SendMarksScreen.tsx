import { maxCount } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/components/navigation';
import {
  Box,
  Button,
  Card,
  Icon,
  List,
  Notice,
  Screen,
  Tag,
  Text,
  toast,
  Touchable,
  useFormats,
} from '@/components/ui';
import { useAccount } from '@/data';
import { describeError, useRequest } from '@/features/errors';
import { ArchivedNotice } from '../ArchivedNotice';
import { forAssessment } from '../guards';
import { NoStudents } from '../NoStudents';
import { describeMark, markMessage } from './markMessage';
import { useRecipients, type Recipient } from './useRecipients';

interface RowProps {
  recipient: Recipient;
  chosen: boolean;
  onToggle: () => void;
}

function RecipientRow({ recipient, chosen, onToggle }: RowProps): ReactNode {
  const { t } = useTranslation('term');
  const formats = useFormats();
  const { name, mark, corrects, obstacle } = recipient;
  const figures = describeMark(mark, t, formats);
  const frame = 'flex-row items-center gap-3 rounded-2xl bg-card px-4 py-3';
  const content = (
    <Box className="flex-1 items-start gap-0.5">
      <Text weight="semibold" className="text-left">
        {name}
      </Text>
      {figures ? (
        <Text variant="label" tone={obstacle ? 'muted' : 'accent'}>
          {figures}
        </Text>
      ) : null}
      {mark.comment ? (
        <Text variant="caption" tone="muted" className="text-left">
          {mark.comment}
        </Text>
      ) : null}
      {corrects && !obstacle && <Tag tone="warning" label={t('send.changed')} />}
    </Box>
  );
  return obstacle ? (
    <Box className={frame}>
      {content}
      <Tag tone={obstacle === 'sent' ? 'success' : 'muted'} label={t(`send.${obstacle}`)} />
    </Box>
  ) : (
    <Touchable role="checkbox" aria-checked={chosen} className={frame} onPress={onToggle}>
      {content}
      <Icon
        name={chosen ? 'checkbox' : 'square-outline'}
        size={24}
        tone={chosen ? 'accent' : 'muted'}
      />
    </Touchable>
  );
}

export const SendMarksScreen = forAssessment(function SendMarks({ group, assessment }) {
  const { t } = useTranslation('term');
  const formats = useFormats();
  const account = useAccount();
  const goBack = useGoBack();
  const recipients = useRecipients(assessment);
  const { phase, run } = useRequest();
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [failure, setFailure] = useState<string>();

  const waiting = recipients.filter(({ obstacle }) => !obstacle);
  const chosen = waiting.filter(({ student }) => !leftOut.includes(student.id));
  const subject = `${assessment.title} · ${group.name}`;
  const messageTo = (recipient: Recipient): string =>
    markMessage({ subject, ...recipient }, t, formats);

  /** Resolves to how many the server held back. */
  async function send(): Promise<number> {
    setFailure(undefined);
    let skipped = 0;
    for (let from = 0; from < chosen.length; from += maxCount.markMessages) {
      const messages = chosen.slice(from, from + maxCount.markMessages).map((recipient) => ({
        studentId: recipient.student.id,
        mark: recipient.mark,
        body: messageTo(recipient),
      }));
      const { items } = await account.call('sendMarks', {
        params: { id: assessment.id },
        body: { messages },
      });
      skipped += items.filter(
        ({ outcome }) => outcome === 'changed' || outcome === 'unreachable',
      ).length;
    }
    return skipped;
  }

  function finish(skipped: number): void {
    if (skipped > 0) return setFailure(t('send.skipped', { count: skipped }));
    toast.success(t('send.done', { count: chosen.length }));
    goBack();
  }

  function toggle(id: string): void {
    if (phase !== 'idle') return;
    setLeftOut(leftOut.includes(id) ? leftOut.filter((other) => other !== id) : [...leftOut, id]);
  }

  const [example] = chosen;
  const someSent = recipients.some(({ obstacle }) => obstacle === 'sent');
  const header = (
    <Box className="gap-3 pb-3">
      <ArchivedNotice group={group} />
      <Text variant="label" weight="regular" tone="muted">
        {t('send.explanation')}
      </Text>
      {waiting.length === 0 && (
        <Notice
          tone={someSent ? 'success' : 'muted'}
          message={t(someSent ? 'send.allSent' : 'send.nothing')}
        />
      )}
      {example && (
        <Card className="gap-2">
          <Text variant="label" tone="muted">
            {t('send.example', { name: example.name })}
          </Text>
          <Box className="rounded-2xl bg-field px-3.5 py-2.5">
            <Text>{messageTo(example)}</Text>
          </Box>
        </Card>
      )}
    </Box>
  );
  const footer = (
    <>
      <Notice tone="danger" message={failure} />
      <Button
        icon="send"
        label={t('send.action', { count: chosen.length })}
        busy={phase !== 'idle'}
        disabled={chosen.length === 0 || group.archived}
        onPress={() =>
          run(send, finish).catch((error: unknown) => setFailure(describeError(error)))
        }
      />
    </>
  );
  return (
    <Screen
      title={t('send.title')}
      subline={assessment.title}
      scroll={false}
      footer={waiting.length > 0 || phase !== 'idle' ? footer : undefined}
    >
      <List
        data={recipients}
        extraData={[leftOut, phase]}
        gap={6}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item }) => (
          <RecipientRow
            recipient={item}
            chosen={!leftOut.includes(item.student.id)}
            onToggle={() => toggle(item.student.id)}
          />
        )}
        ListHeaderComponent={recipients.length > 0 ? header : <NoStudents group={group} />}
      />
    </Screen>
  );
});
