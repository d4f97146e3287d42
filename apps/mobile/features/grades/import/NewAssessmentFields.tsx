import { assessmentDetails, maxLength } from '@textbook/contract';
import { parseScore, type Notation, type Proposal } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, TextField, useTextScale } from '@/components/ui';
import { dayOf } from '@/locales/formats';
import { newId } from '@/platform/ids';
import type { NewAssessment } from './useImport';

export interface Typed {
  title: string;
  maxScore: string;
}

export const typedFrom = ({ title, maxScore }: Proposal, notation: Notation): Typed => ({
  title,
  maxScore: notation.score(maxScore ?? null),
});

/** The assessment that was typed, or the field that is wrong. Without a date it is today's. */
export function assessmentFrom(proposal: Proposal, typed: Typed): NewAssessment | keyof Typed {
  const { shape } = assessmentDetails;
  const reading = parseScore(typed.maxScore, Infinity);
  const title = shape.title.safeParse(typed.title).data;
  const maxScore = shape.maxScore.safeParse('score' in reading ? reading.score : null).data;
  if (!title) return 'title';
  if (!maxScore) return 'maxScore';
  const date = shape.date.safeParse(proposal.date).data ?? dayOf(new Date());
  return { ...proposal, id: newId(), title, maxScore, date };
}

interface Props {
  value: Typed;
  onChange: (value: Typed) => void;
  wrong: keyof Typed | undefined;
  /** Tells its fields from those of the others in a list. */
  name?: string;
}

export function NewAssessmentFields({ value, onChange, wrong, name }: Props): ReactNode {
  const { t } = useTranslation(['sheets', 'grades']);
  const textScale = useTextScale();
  const labelled = (label: string): { label: string; 'aria-label': string } => ({
    label,
    'aria-label': name ? `${label}: ${name}` : label,
  });
  return (
    <Box className="flex-row flex-wrap gap-2">
      <Box style={{ flexBasis: 140 * textScale, flexGrow: 3 }}>
        <TextField
          {...labelled(t('grades:assessment.title'))}
          limit={maxLength.assessmentTitle}
          value={value.title}
          error={wrong === 'title' ? t('create.needsTitle') : undefined}
          onChange={(title) => onChange({ ...value, title })}
        />
      </Box>
      <Box style={{ flexBasis: 84 * textScale, flexGrow: 1 }}>
        <TextField
          {...labelled(t('create.outOf'))}
          inputMode="decimal"
          value={value.maxScore}
          error={wrong === 'maxScore' ? t('create.needsMaximum') : undefined}
          onChange={(maxScore) => onChange({ ...value, maxScore })}
        />
      </Box>
    </Box>
  );
}
