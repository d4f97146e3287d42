import { assessmentKind, categoryOf, maxCount, maxLength } from '@textbook/contract';
import { percentOf, sumOf } from '@textbook/gradebook';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showMenu } from '@/components/modals';
import {
  Box,
  Button,
  Card,
  FormField,
  FormTextField,
  IconButton,
  Row,
  RowGroup,
  SectionTitle,
  Switch,
  Text,
  useFormats,
} from '@/components/ui';
import { Select } from '@/components/ui/Select';
import { useRecords } from '@/data';
import { newId } from '@/platform/ids';
import { categoriesOf, type GradingForm } from './gradingForm';

/** What the weights come to, once each is a number. */
function WeightTotal({ weights }: { weights: number[] }): ReactNode {
  const { t } = useTranslation('term');
  const formats = useFormats();
  const sum = sumOf(weights);
  if (!(sum > 0)) return null;
  const total = formats.number(sum);
  const shares = weights.map((weight) => formats.percent(percentOf(weight, sum))).join(' · ');
  return (
    <Text variant="caption" tone="muted" aria-live="polite">
      {sum === 100 ? t('category.total', { total }) : t('category.relative', { total, shares })}
    </Text>
  );
}

export function CategoryFields({
  form,
  groupId,
}: {
  form: GradingForm;
  groupId: string;
}): ReactNode {
  const { t } = useTranslation('term');
  const formats = useFormats();
  const { control, setValue } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'categories', keyName: 'key' });
  const [typed, usual, moved] = useWatch({ control, name: ['categories', 'usual', 'moved'] });
  const assessments = useRecords('assessments', groupId);
  const categories = categoriesOf({ categories: typed, usual }).map((category, index) => ({
    ...category,
    name: category.name.trim() || t('category.name', { number: index + 1 }),
  }));

  function choose(assessmentId: string, title: string): void {
    const actions = categories.map(({ id, name }) => ({
      icon: 'pie-chart-outline' as const,
      label: name,
      onPress: () => setValue('moved', { ...moved, [assessmentId]: id }, { shouldDirty: true }),
    }));
    showMenu({ title, actions });
  }

  return (
    <>
      <SectionTitle title={t('category.title')} />
      {fields.map(({ key }, index) => {
        const name = categories[index]?.name ?? '';
        return (
          <Card key={key} className="gap-1 pb-1">
            <Box className="flex-row gap-2">
              <FormTextField
                control={control}
                name={`categories.${index}.name`}
                label={t('category.name', { number: index + 1 })}
                limit={maxLength.categoryName}
                className="flex-[5]"
              />
              <FormTextField
                control={control}
                name={`categories.${index}.weight`}
                label={t('category.weight')}
                aria-label={t('category.weightOf', { name })}
                inputMode="decimal"
                className="flex-[2]"
              />
              <IconButton
                variant="plain"
                icon="trash-outline"
                label={t('category.remove', { name })}
                disabled={fields.length === 1}
                onPress={() => remove(index)}
                className="-ml-1 -mr-2.5 mt-7"
              />
            </Box>
            <FormField control={control} name={`categories.${index}.dropLowest`}>
              {(field) => <Switch label={t('dropLowestIn', { name })} {...field} />}
            </FormField>
          </Card>
        );
      })}
      <WeightTotal weights={categories.map(({ weight }) => weight)} />
      {fields.length < maxCount.categories && (
        <Button
          variant="secondary"
          icon="add"
          label={t('category.add')}
          onPress={() => append({ id: newId(), name: '', weight: '', dropLowest: false })}
        />
      )}
      {assessmentKind.options.map((kind) => (
        <FormField key={kind} control={control} name={`usual.${kind}`}>
          {(field) => (
            <Select
              label={t(`category.usual.${kind}`)}
              options={categories.map(({ id, name }) => ({ value: id, label: name }))}
              {...field}
              value={categoryOf({ categories }, { kind })?.id}
            />
          )}
        </FormField>
      ))}
      {assessments.length > 0 && (
        <RowGroup title={t('category.exceptions')}>
          {[...assessments]
            .sort((a, b) => b.date.localeCompare(a.date) || a.title.localeCompare(b.title))
            .map(({ id, title, kind, date, categoryId }) => (
              <Row
                key={id}
                label={title}
                detail={formats.date(date)}
                onPress={() => choose(id, title)}
              >
                <Text variant="label" tone="accent" className="max-w-[45%] text-right">
                  {categoryOf({ categories }, { kind, categoryId: moved[id] ?? categoryId })?.name}
                </Text>
              </Row>
            ))}
        </RowGroup>
      )}
    </>
  );
}
