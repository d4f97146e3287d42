import { StackActions, useNavigation } from '@react-navigation/native';
import {
  assessmentDetails,
  categoryOf,
  maxLength,
  type Assessment,
  type Body,
  type Group,
} from '@textbook/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useGoBack, type Routes } from '@/components/navigation';
import {
  Button,
  CheckList,
  DateField,
  FormField,
  FormTextField,
  Notice,
  Screen,
  Segmented,
  useSchemaForm,
} from '@/components/ui';
import { Select } from '@/components/ui/Select';
import { useAccount, useAllRecords, usePatch, useRecord, useRecordsByKey } from '@/data';
import { useCreationId, useSubmit } from '@/features/errors';
import { dayOf } from '@/locales/formats';
import { forGroup, Unavailable } from './guards';
import { useAssessmentCopies } from './useAssessmentCopies';
import { useNotation, useOtherGroups } from './useGradebook';
import { useTypedMaximum } from './useTypedMaximum';

function AssessmentForm({
  group,
  assessment,
}: {
  group: Group;
  assessment?: Assessment;
}): ReactNode {
  const { t } = useTranslation(['grades', 'term', 'common']);
  const account = useAccount();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const notation = useNotation();
  const draft = `assessment/${group.id}/${assessment?.id ?? 'new'}`;
  const assessments = useRecordsByKey('assessments', group.id);
  const creationId = useCreationId(draft, (made) => made in assessments);
  const id = assessment?.id ?? creationId;
  const form = useSchemaForm(
    assessmentDetails.extend({
      maxScore: useTypedMaximum(group.id, id),
      alsoIn: z.array(z.string()),
    }),
    {
      kind: assessment?.kind ?? 'homework',
      title: assessment?.title ?? '',
      date: assessment?.date ?? dayOf(new Date()),
      maxScore: notation.score(assessment?.maxScore ?? null),
      categoryId: assessment?.categoryId ?? null,
      alsoIn: [],
    },
  );
  const patch = usePatch<'updateAssessment', Body<'createAssessment'>>(
    'updateAssessment',
    assessment,
  );
  const copyTo = useAssessmentCopies(group);
  const { control, formState } = form;
  const [kind, title] = useWatch({ control, name: ['kind', 'title'] });
  const { grading } = group;
  const namesakes = useAllRecords('assessments').filter((other) => other.title === title.trim());
  const otherGroups = useOtherGroups(group.id).map((other) => ({
    value: other.id,
    label: other.name,
    detail: namesakes.some(({ groupId }) => groupId === other.id)
      ? t('term:alsoAdd.present')
      : other.term,
  }));

  const { submit } = useSubmit(form, {
    draft,
    unsaved: formState.isDirty,
    async send({ alsoIn, ...body }) {
      const creation = { params: { id: group.id }, body: { ...body, id } };
      // A retry is answered with the first attempt's assessment, and the form may have changed since.
      const created = assessment ? [] : [await account.call('createAssessment', creation)];
      await patch({ params: { id } }, body, ...created);
      // A draft can name a group that has since been archived or handed over.
      const offered = otherGroups.map(({ value }) => value);
      await copyTo(
        body,
        alsoIn.filter((groupId) => offered.includes(groupId)),
      );
    },
    onDone() {
      if (assessment) return goBack();
      navigation.dispatch(StackActions.replace('Scores', { groupId: group.id, assessmentId: id }));
    },
    fields: { maxBelowScore: 'maxScore' },
  });

  return (
    <Screen
      title={t(assessment ? 'assessment.edit' : 'assessment.add')}
      subline={group.name}
      width="form"
      footer={
        <>
          <Notice tone="danger" message={formState.errors.root?.message} />
          <Button label={t('common:save')} busy={formState.isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormField control={control} name="kind">
        {(field) => (
          <Segmented
            label={t('assessment.kind')}
            options={assessmentDetails.shape.kind.options.map((value) => ({
              value,
              label: t(`kind.${value}`),
            }))}
            {...field}
          />
        )}
      </FormField>
      <FormTextField
        control={control}
        name="title"
        label={t('assessment.title')}
        limit={maxLength.assessmentTitle}
        autoFocus={!assessment}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('maxScore')}
      />
      <FormTextField
        control={control}
        name="maxScore"
        label={t('assessment.maximum')}
        inputMode="decimal"
        onSubmitEditing={submit}
      />
      <FormField control={control} name="date">
        {(field) => <DateField label={t('assessment.date')} {...field} />}
      </FormField>
      {grading?.method === 'categories' && (
        <FormField control={control} name="categoryId">
          {({ value: categoryId, ...field }) => (
            <Select
              label={t('term:category.label')}
              options={grading.categories.map(({ id: value, name: label }) => ({ value, label }))}
              value={categoryOf(grading, { kind, categoryId })?.id}
              {...field}
            />
          )}
        </FormField>
      )}
      {otherGroups.length > 0 && (
        <FormField control={control} name="alsoIn">
          {(field) => (
            <CheckList
              label={t('term:alsoAdd.label')}
              hint={t('term:alsoAdd.hint')}
              options={otherGroups}
              {...field}
            />
          )}
        </FormField>
      )}
    </Screen>
  );
}

export const AssessmentFormScreen = forGroup<Routes['AssessmentForm']>(function Form({
  group,
  assessmentId,
}) {
  const assessment = useRecord('assessments', assessmentId ?? '', group.id);
  return assessmentId && !assessment ? (
    <Unavailable />
  ) : (
    <AssessmentForm group={group} assessment={assessment} />
  );
});
