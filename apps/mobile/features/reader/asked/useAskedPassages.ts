import type { PageText } from '@textbook/book-text';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { selectRecord, useAccountState, type AccountState } from '@/data';
import { selectQuestions, type Question } from '@/features/comments';
import type { BookVersion } from '../marks/usePageMarks';
import { passagesOf, type AskedPassage } from './askedPassages';

function selectQuestionsAbout(state: AccountState, materialId: string): Question[] {
  return (selectRecord(state, 'materials', materialId)?.groupIds ?? [])
    .flatMap((groupId) => selectQuestions(state, groupId))
    .filter(({ question }) => question.quote?.materialId === materialId);
}

interface Asked {
  /** Those on the page in view. */
  passages: AskedPassage[];
  isAskedOn(page: number): boolean;
  opened?: AskedPassage;
  open(passage: AskedPassage | undefined): void;
}

/** What the user's classes have asked about in a book. */
export function useAskedPassages(
  copy: BookVersion,
  page: number,
  text: PageText | undefined,
): Asked {
  const questions = useAccountState(
    (state) => selectQuestionsAbout(state, copy.materialId),
    shallowEqual,
  );
  const passages = useMemo(() => {
    const here = questions.filter(({ question }) => question.quote?.page === page);
    return text ? passagesOf(here, copy.version, text) : [];
  }, [questions, page, copy.version, text]);

  const [openId, setOpenId] = useState<string>();
  const opened = passages.find((one) =>
    one.questions.some(({ question }) => question.id === openId),
  );
  if (openId && !opened) setOpenId(undefined);
  return {
    passages,
    opened,
    open: (passage) => setOpenId(passage?.id),
    isAskedOn: (at) => questions.some(({ question }) => question.quote?.page === at),
  };
}
