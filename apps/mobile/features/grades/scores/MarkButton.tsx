import { markOf, markStatus, type Assessment, type Mark } from '@textbook/contract';
import type { RosterEntry } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/modals';
import { IconButton } from '@/components/ui';
import { useAccount } from '@/data';
import { attempt } from '@/features/errors';
import { tapMark } from '../saving';
import { useNotation } from '../useGradebook';

const ICONS = { excused: 'remove-circle-outline', missing: 'close-circle-outline' } as const;

interface Props {
  assessment: Assessment;
  entry: RosterEntry;
  mark: Mark;
  disabled: boolean;
}

/** Excused, not handed in and late by a tap, since a phone's number pad has no letters. */
export function MarkButton({ assessment, entry, mark, disabled }: Props): ReactNode {
  const { t } = useTranslation('term');
  const account = useAccount();
  const notation = useNotation();
  const { score, status, late } = markOf(mark);
  const saving = (edit: Partial<Mark>) => () =>
    attempt(tapMark(account, assessment, entry.student.id, edit));

  function openMenu(): void {
    const statuses = markStatus.options.filter((other) => other !== status);
    const replaced = status || score === null ? undefined : notation.score(score);
    showMenu({
      title: entry.name,
      message: t('mark.menuMessage'),
      actions: [
        {
          icon: 'time-outline',
          label: t(late ? 'mark.notLate' : 'mark.late'),
          onPress: saving({ late: !late }),
        },
        ...statuses.map((other) => ({
          icon: ICONS[other],
          label: replaced
            ? t('mark.replaces', { status: t(`mark.${other}`), score: replaced })
            : t(`mark.${other}`),
          onPress: saving({ status: other, late: false }),
        })),
        status !== null && {
          icon: 'arrow-undo-outline',
          label: t('mark.clear'),
          onPress: saving({ score: null }),
        },
      ],
    });
  }

  const isFlagged = status !== null || late;
  return (
    <IconButton
      variant="plain"
      icon={isFlagged ? 'flag' : 'flag-outline'}
      tone={isFlagged ? 'accent' : 'muted'}
      label={t('mark.menu', { name: entry.name })}
      disabled={disabled}
      onPress={openMenu}
    />
  );
}
