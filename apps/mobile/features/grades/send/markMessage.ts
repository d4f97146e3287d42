import type { MarkReport } from '@textbook/contract';
import { percentOf } from '@textbook/gradebook';
import type { TFunction } from 'i18next';
import type { Formats } from '@/locales/formats';

/** "15 / 20 (75.0%) · Late". */
export function describeMark(mark: MarkReport, t: TFunction<'term'>, formats: Formats): string {
  const { score, maxScore, status, late } = mark;
  const figures =
    score !== null &&
    `${formats.number(score)} / ${formats.number(maxScore)} (${formats.percent(percentOf(score, maxScore))})`;
  return [figures, status && t(`mark.${status}`), late && t('mark.late')]
    .filter(Boolean)
    .join(' · ');
}

interface Contents {
  /** The assessment and its group. */
  subject: string;
  mark: MarkReport;
  corrects: boolean;
}

/** The opening is fixed, and longer than what a notification shows, so a lock screen tells nothing. */
export function markMessage(
  { subject, mark, corrects }: Contents,
  t: TFunction<'term'>,
  formats: Formats,
): string {
  const opening = t(corrects ? 'send.correction' : 'send.opening');
  return [opening, `${subject}\n${describeMark(mark, t, formats)}`, mark.comment]
    .filter(Boolean)
    .join('\n\n');
}
