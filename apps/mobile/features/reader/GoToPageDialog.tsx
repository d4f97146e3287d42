import { findPage, type BookLayout } from '@textbook/book-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { Button, TextField } from '@/components/ui';
import { usePageName } from '@/components/usePageName';

interface Props {
  layout: BookLayout;
  onJump: (page: number) => void;
  onClose: () => void;
}

/** Takes the number printed on a page, which is what a teacher calls out, or its place in the file. */
export function GoToPageDialog({ layout, onJump, onClose }: Props): ReactNode {
  const { t } = useTranslation('reader');
  const pageName = usePageName();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState(false);
  const page = findPage(layout, typed);
  const position = findPage({ ...layout, labels: [] }, typed);

  function go(to: number | null): void {
    if (to === null) return setRefused(true);
    onClose();
    onJump(to);
  }

  return (
    <Dialog
      title={t('goTo.title')}
      action={{ label: t('goTo.go'), onPress: () => go(page) }}
      onClose={onClose}
    >
      <TextField
        label={t('goTo.number')}
        value={typed}
        onChange={(text) => {
          setTyped(text);
          setRefused(false);
        }}
        hint={
          page === null ? t('goTo.hint', { total: layout.sizes.length }) : pageName(layout, page)
        }
        error={refused ? t('goTo.unknown', { total: layout.sizes.length }) : undefined}
        inputMode={layout.labels.some((label) => /\D/.test(label)) ? 'text' : 'numeric'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        autoFocus
        blurOnSubmit={false}
        onSubmitEditing={() => go(page)}
      />
      {position !== null && position !== page && (
        <Button
          compact
          variant="plain"
          label={t('goTo.position', { page: position })}
          onPress={() => go(position)}
        />
      )}
    </Dialog>
  );
}
