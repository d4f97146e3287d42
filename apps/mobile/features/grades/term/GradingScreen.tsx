import { grading, noGrading, type Grading, type Group } from '@textbook/contract';
import { gradingOf } from '@textbook/gradebook';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGoBack, type Routes } from '@/components/navigation';
import {
  Button,
  CheckList,
  FormField,
  Notice,
  RowGroup,
  Screen,
  Segmented,
  Switch,
  toast,
  useSchemaForm,
} from '@/components/ui';
import { useAccount, usePatch, useRecordsByKey } from '@/data';
import { useSubmit } from '@/features/errors';
import { ArchivedNotice } from '../ArchivedNotice';
import { forGroup } from '../guards';
import { useNotation, useOtherGroups } from '../useGradebook';
import { useProblemText } from '../useProblemText';
import { CategoryFields } from './CategoryFields';
import { gradingSchema, typedGrading, type GradingForm } from './gradingForm';
import { ScaleFields } from './ScaleFields';

/** One tap chooses all her other groups, and the list narrows them down. */
function CopyFields({ form, group }: { form: GradingForm; group: Group }): ReactNode {
  const { t } = useTranslation('term');
  const options = useOtherGroups(group.id).map((other) => ({
    value: other.id,
    label: other.name,
    detail: gradingOf(other) ? t('copy.replaces') : other.term,
  }));
  if (options.length === 0) return null;
  return (
    <FormField control={form.control} name="copyTo">
      {({ value, onChange }) => (
        <>
          <RowGroup>
            <Switch
              icon="copy"
              label={t('copy.label')}
              value={value.length > 0}
              onChange={(all) => onChange(all ? options.map((option) => option.value) : [])}
            />
          </RowGroup>
          {value.length > 0 && (
            <CheckList
              label={t('copy.groups')}
              className="pt-3"
              {...{ options, value, onChange }}
            />
          )}
        </>
      )}
    </FormField>
  );
}

/** The group's grading, with a category for each kind of assessment if it has none yet. */
function useStartingPoint({ id, grading: held = noGrading }: Group): Grading {
  const { t } = useTranslation('term');
  const [start] = useState(() => {
    if (held.categories.length > 0) return held;
    const categories = (['homework', 'quiz'] as const).map((kind, index) => ({
      // The same at each opening, since a kept draft refers to it.
      id: `${id.slice(0, -1)}${index}`,
      name: t(`category.${kind}`),
      weight: kind === 'homework' ? 30 : 70,
      dropLowest: false,
      kinds: [kind],
    }));
    return { ...held, categories };
  });
  return start;
}

export const GradingScreen = forGroup<Routes['Grading']>(function SetUp({ group }) {
  const { t } = useTranslation(['term', 'common']);
  const account = useAccount();
  const goBack = useGoBack();
  const assessments = useRecordsByKey('assessments', group.id);
  const form = useSchemaForm(
    gradingSchema(useProblemText()('notANumber', 0)),
    typedGrading(useStartingPoint(group), useNotation()),
  );
  const { control, formState } = form;
  const method = useWatch({ control, name: 'method' });
  const patch = usePatch<'updateGrading', Partial<Grading>>(
    'updateGrading',
    group.grading ?? noGrading,
  );

  const { submit } = useSubmit(form, {
    unsaved: formState.isDirty,
    draft: `grading/${group.id}`,
    async send({ moved, copyTo: groupIds, ...values }) {
      const params = { id: group.id };
      await patch({ params }, values);
      for (const [id, categoryId] of Object.entries(moved)) {
        if (!assessments[id]) continue;
        await account.call('updateAssessment', { params: { id }, body: { categoryId } });
      }
      if (groupIds.length > 0) await account.call('copyGrading', { params, body: { groupIds } });
      return groupIds.length;
    },
    onDone(count) {
      if (count > 0) toast.success(t('copy.done', { count }));
      goBack();
    },
  });

  return (
    <Screen
      title={t('title')}
      subline={group.name}
      width="form"
      footer={
        <>
          <Notice tone="danger" message={formState.errors.root?.message} />
          <Button
            label={t('common:save')}
            busy={formState.isSubmitting}
            disabled={group.archived}
            onPress={submit}
          />
        </>
      }
    >
      <ArchivedNotice group={group} />
      <FormField control={control} name="method">
        {(field) => (
          <Segmented
            label={t('method.label')}
            hint={t(`methodHint.${method}`)}
            options={grading.shape.method.options.map((value) => ({
              value,
              label: t(`method.${value}`),
            }))}
            {...field}
          />
        )}
      </FormField>
      {method !== 'off' && <ScaleFields form={form} />}
      {method === 'points' && (
        <RowGroup>
          <FormField control={control} name="dropLowest">
            {(field) => <Switch label={t('dropLowest')} {...field} />}
          </FormField>
        </RowGroup>
      )}
      {method === 'categories' && <CategoryFields form={form} groupId={group.id} />}
      {method !== 'off' && <CopyFields form={form} group={group} />}
    </Screen>
  );
});
