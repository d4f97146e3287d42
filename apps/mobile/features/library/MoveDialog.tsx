import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { Notice, toast } from '@/components/ui';
import { Select } from '@/components/ui/Select';
import { useAccount } from '@/data';
import { describeError } from '@/features/errors';
import { moveBook } from './organise';
import { subjectNamed, subjectOptions, type LibraryBook, type LibrarySubject } from './subjects';

interface Props {
  book: LibraryBook;
  title: string;
  from: LibrarySubject;
  subjects: LibrarySubject[];
  onClose: () => void;
}

export function MoveDialog({ book, title, from, subjects, onClose }: Props): ReactNode {
  const { t } = useTranslation('library');
  const account = useAccount();
  const [key, setKey] = useState(from.key);
  const [problem, setProblem] = useState<string>();
  // The subject that it came with is gone from the library once its last book has moved out.
  const home = subjectNamed(book.subject, subjects);
  const choices = subjects.includes(home) ? subjects : [...subjects, home];
  const to = choices.find((subject) => subject.key === key) ?? from;

  async function move(): Promise<void> {
    try {
      await moveBook(account, book, to);
      toast.success(t('move.done', { name: to.name }));
      onClose();
    } catch (error) {
      setProblem(describeError(error));
    }
  }

  return (
    <Dialog
      icon="folder-open"
      title={t('move.title', { title })}
      action={{ label: t('move.confirm'), disabled: to.key === from.key, onPress: move }}
      onClose={onClose}
    >
      <Select
        label={t('material.subject')}
        hint={choices.length === 1 ? t('move.addFirst') : undefined}
        options={subjectOptions(choices)}
        value={key}
        onChange={setKey}
      />
      <Notice tone="danger" message={problem} />
    </Dialog>
  );
}
