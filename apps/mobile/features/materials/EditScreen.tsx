import { materialDetails, type Material } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack, type ScreenProps } from '@/components/navigation';
import { Button, EmptyState, Notice, Screen, toast, useSchemaForm } from '@/components/ui';
import { useAccount, usePatch, useRecord } from '@/data';
import { AfterFirstFetch, useSubmit } from '@/features/errors';
import { DetailsFields } from './DetailsFields';
import { useTargetGroups } from './useTargetGroups';

export function EditScreen({ route }: ScreenProps<'EditMaterial'>): ReactNode {
  const { t } = useTranslation('library');
  const { userId } = useAccount();
  const material = useRecord('materials', route.params.materialId);
  if (material?.ownerId === userId) return <EditForm key={material.id} material={material} />;
  return (
    <Screen title={t('material.editTitle')}>
      <AfterFirstFetch of="own">
        <EmptyState icon="lock-closed" tone="muted" title={t('material.gone')} />
      </AfterFirstFetch>
    </Screen>
  );
}

function EditForm({ material }: { material: Material }): ReactNode {
  const { t } = useTranslation(['library', 'common']);
  const goBack = useGoBack();
  const [opened] = useState(material);
  const { title, subject, groupIds } = opened;
  const groups = useTargetGroups(groupIds);
  const form = useSchemaForm(materialDetails, { title, subject, groupIds });
  const patch = usePatch('updateMaterial', { title, subject, groupIds });
  const { isDirty, isSubmitting, errors } = form.formState;

  const { submit } = useSubmit(form, {
    draft: `material/${opened.id}`,
    unsaved: isDirty,
    send: (details) => patch({ params: { id: opened.id } }, details),
    onDone() {
      toast.success(t('material.saved'));
      goBack();
    },
  });

  return (
    <Screen
      title={t('material.editTitle')}
      width="form"
      footer={
        <>
          <Notice tone="danger" message={errors.root?.message} />
          <Button label={t('common:save')} busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <DetailsFields form={form} groups={groups} locked={isSubmitting} />
    </Screen>
  );
}
