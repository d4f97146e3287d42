import {
  categoryOf,
  type Category,
  type Grading,
  type ScaleStep,
} from '@textbook/contract/grading';
import { percentOf, sumOf, weightedPercentOf, type Percent } from './arithmetic';
import type { Assessment, Gradebook, Student } from './gradebook';

/** One category of a student's term or, by points, all of it. */
export interface TermPart {
  /** Absent by points. */
  category?: Category;
  /** How many marks count, and their points. The dropped one is in none of the three. */
  counted: number;
  earned: number;
  possible: number;
  percent: Percent;
  /** The percent of this student's term grade that it decides. Blank while it has no marks. */
  share: Percent;
  /** The position, among the assessments, of the mark that was dropped. */
  dropped?: number;
}

export interface TermGrade {
  percent: Percent;
  /** What the scale makes of `percent`. Empty without a scale or a percent. */
  label: string;
  /** The teacher's override if there is one, and else `label`. */
  grade: string;
  overridden: boolean;
  /** One for each category, in their order. */
  parts: TermPart[];
}

/** The assessments, by position, whose points are added up together. */
export interface TermPool {
  category?: Category;
  weight: number;
  dropLowest: boolean;
  columns: number[];
}

/** The group's grading, if its teacher has turned the term grade on. */
export const gradingOf = ({ grading }: Gradebook['group']): Grading | undefined =>
  grading && grading.method !== 'off' ? grading : undefined;

function poolsOf(grading: Grading, assessments: readonly Assessment[]): TermPool[] {
  const all = assessments.map((_, column) => column);
  if (grading.method !== 'categories') {
    return [{ weight: 1, dropLowest: grading.dropLowest, columns: all }];
  }
  const homes = assessments.map((assessment) => categoryOf(grading, assessment));
  return grading.categories.map((category) => ({
    category,
    weight: category.weight,
    dropLowest: category.dropLowest,
    columns: all.filter((column) => homes[column] === category),
  }));
}

export const labelOf = (scale: readonly ScaleStep[], percent: Percent): string =>
  percent === null ? '' : (scale.find(({ from }) => percent >= from)?.label ?? '');

interface Work {
  column: number;
  score: number;
  maxScore: number;
}

/**
 * The lowest percent as shown. Of equals, the one with the largest maximum, which weighs most, and
 * then the lowest score. The xlsx's formulas find the same one.
 */
function lowestOf(works: Work[]): Work {
  const compare = (a: Work, b: Work): number =>
    percentOf(a.score, a.maxScore) - percentOf(b.score, b.maxScore) ||
    b.maxScore - a.maxScore ||
    a.score - b.score;
  return works.reduce((lowest, work) => (compare(work, lowest) < 0 ? work : lowest));
}

/** Gives the function that works out a student's term from their score in each of `assessments`. */
export function termGrader(
  grading: Grading,
  assessments: readonly Assessment[],
): (scores: readonly (number | null)[], student?: Pick<Student, 'termOverride'>) => TermGrade {
  const pools = poolsOf(grading, assessments);

  return (scores, student) => {
    const totals = pools.map(({ category, weight, dropLowest, columns }) => {
      const marked: Work[] = [];
      for (const column of columns) {
        const [score, maxScore] = [scores[column], assessments[column]?.maxScore];
        if (typeof score === 'number' && maxScore) marked.push({ column, score, maxScore });
      }
      // An only mark is never dropped.
      const dropped = dropLowest && marked.length > 1 ? lowestOf(marked) : undefined;
      const kept = dropped ? marked.filter((work) => work !== dropped) : marked;
      const earned = sumOf(kept.map(({ score }) => score));
      const possible = sumOf(kept.map(({ maxScore }) => maxScore));
      return { category, weight, counted: kept.length, earned, possible, dropped: dropped?.column };
    });
    const marked = totals.filter(({ counted }) => counted > 0);
    const wholeWeight = sumOf(marked.map(({ weight }) => weight));
    const percent = weightedPercentOf(marked);
    const label = labelOf(grading.scale, percent);
    const override = student?.termOverride;
    return {
      percent,
      label,
      grade: override || label,
      overridden: !!override,
      parts: totals.map(({ weight, ...part }) => ({
        ...part,
        percent: part.counted > 0 ? percentOf(part.earned, part.possible) : null,
        share: part.counted > 0 && wholeWeight > 0 ? percentOf(weight, wholeWeight) : null,
      })),
    };
  };
}
