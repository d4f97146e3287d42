import { useNavigation } from '@react-navigation/native';
import type { Slot } from '@textbook/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/modals';
import { EmptyState, TabScreen, toast } from '@/components/ui';
import { useAccount, useOwnRecordsAreWhole, useRecords } from '@/data';
import { AfterFirstFetch, toastError } from '@/features/errors';
import { useSlotText } from './useSlotText';
import { WeekGrid } from './WeekGrid';

export function ScheduleScreen(): ReactNode {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useNavigation();
  const account = useAccount();
  const slots = useRecords('slots');
  const whole = useOwnRecordsAreWhole();
  const { details } = useSlotText();
  const add = { label: t('add'), onPress: () => navigation.navigate('Slot') };

  async function remove(slot: Slot): Promise<void> {
    await account.remove('slots', slot);
    toast.info(t('deleted', { subject: slot.subject }), {
      label: t('common:undo'),
      onPress: () => account.restore('slots', slot).catch(toastError),
    });
  }

  function offerActions(slot: Slot): void {
    showMenu({
      title: slot.subject,
      message: details(slot).join(' · '),
      actions: [
        {
          icon: 'pencil',
          label: t('common:edit'),
          onPress: () => navigation.navigate('Slot', { slotId: slot.id }),
        },
        {
          icon: 'trash',
          label: t('common:delete'),
          destructive: true,
          onPress: () => remove(slot).catch(toastError),
        },
      ],
    });
  }

  const empty = slots.length === 0;
  return (
    <TabScreen
      title={t('title')}
      subline={empty || !whole ? t('subline') : t('summary', { count: slots.length })}
      actions={[{ icon: 'add', ...add }]}
      width={empty ? 'reading' : 'full'}
      scroll={empty}
    >
      {empty ? (
        <AfterFirstFetch of="own">
          <EmptyState
            icon="calendar-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={add}
          />
        </AfterFirstFetch>
      ) : (
        <WeekGrid slots={slots} onChoose={offerActions} />
      )}
    </TabScreen>
  );
}
