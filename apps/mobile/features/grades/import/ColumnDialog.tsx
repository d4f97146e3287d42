import { identityKinds, type ColumnUse, type PreviewColumn } from '@textbook/gradebook';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/modals';
import { Select } from '@/components/ui/Select';
import { useNotation } from '../useGradebook';
import { assessmentFrom, NewAssessmentFields, typedFrom, type Typed } from './NewAssessmentFields';
import type { Import } from './useImport';
import { useWording } from './wording';

const KINDS = ['scores', 'comments', ...identityKinds, 'ignored'] as const;
const NEW = 'new';
/** Stands for the assessment's own maximum. */
const POINTS = 0;

interface Props {
  state: Import;
  index: number;
  onClose: () => void;
}

/** Asks what a column is. It opens on the likeliest answer, which counts only once it is confirmed. */
export function ColumnDialog({ state, index, onClose }: Props): ReactNode {
  const { t } = useTranslation(['sheets', 'common']);
  const notation = useNotation();
  const wording = useWording();
  const column = state.preview.columns[index] as PreviewColumn;
  const { use, doubt, proposal } = column;
  const likelyScale =
    doubt === 'mayBePercents' || column.inPercent
      ? 100
      : doubt === 'otherMaximum'
        ? column.outOf
        : undefined;
  const [kind, setKind] = useState<ColumnUse['kind']>(
    doubt || column.isMissing ? 'scores' : use.kind,
  );
  const [target, setTarget] = useState(
    column.assessment?.id ?? state.into ?? column.named ?? (column.isMissing ? NEW : undefined),
  );
  const [outOf, setOutOf] = useState((use.kind === 'scores' ? use.outOf : likelyScale) ?? POINTS);
  const [typed, setTyped] = useState(typedFrom(proposal, notation));
  const [wrong, setWrong] = useState<keyof Typed | 'target'>();

  const assessments = [
    ...state.table.columns,
    ...state.preview.created.map((assessment) => ({ assessment, heading: assessment.title })),
  ].reverse();
  const maxScore = assessments.find(({ assessment }) => assessment.id === target)?.assessment
    .maxScore;
  const scales = [...new Set([POINTS, 100, 10, column.outOf ?? POINTS])].filter(
    (scale) => scale !== maxScore,
  );
  const scale = scales.includes(outOf) ? outOf : POINTS;
  const scaleLabel = (value: number): string => {
    if (value === 100) return t('column.percents');
    const max = notation.score(value || (maxScore ?? null));
    return value === POINTS
      ? t(max ? 'column.points' : 'column.plainPoints', { max })
      : t('column.converted', { max });
  };

  function confirm(): void {
    if (kind !== 'scores' && kind !== 'comments') state.setColumn(index, { kind });
    else {
      if (!target) return setWrong('target');
      const created = target === NEW ? assessmentFrom(proposal, typed) : undefined;
      if (typeof created === 'string') return setWrong(created);
      const assessmentId = created?.id ?? target;
      const chosen =
        kind === 'scores'
          ? { kind, assessmentId, outOf: scale || undefined }
          : { kind, assessmentId };
      state.setColumn(index, chosen, created);
    }
    onClose();
  }

  return (
    <Dialog
      title={t('columnTitle', { column: wording.column(column, index) })}
      message={wording.doubt(column)}
      icon="grid"
      action={{ label: t('common:done'), onPress: confirm }}
      onClose={onClose}
    >
      <Select
        label={t('column.holds')}
        options={KINDS.map((value) => ({ value, label: t(`use.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      {(kind === 'scores' || kind === 'comments') && (
        <>
          <Select
            label={t('column.assessment')}
            options={[
              { value: NEW, label: t('column.new') },
              ...assessments.map(({ assessment, heading }) => ({
                value: assessment.id,
                label: heading,
              })),
            ]}
            value={target}
            error={wrong === 'target' && !target ? t('column.needsAssessment') : undefined}
            onChange={setTarget}
          />
          {target === NEW && (
            <NewAssessmentFields
              value={typed}
              wrong={wrong === 'target' ? undefined : wrong}
              onChange={setTyped}
            />
          )}
        </>
      )}
      {kind === 'scores' && (
        <Select
          label={t('column.scale')}
          options={scales.map((value) => ({ value, label: scaleLabel(value) }))}
          value={scale}
          onChange={setOutOf}
        />
      )}
    </Dialog>
  );
}
