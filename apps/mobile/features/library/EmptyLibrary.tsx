import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components/ui';
import { useMe, useRecords } from '@/data';
import { AfterFirstFetch } from '@/features/errors';

export function EmptyLibrary(): ReactNode {
  const { t } = useTranslation(['library', 'groups']);
  const navigation = useNavigation();
  const teaches = useMe().role === 'teacher';
  const hasGroups = useRecords('groups').length > 0;
  const standing = hasGroups ? 'joined' : 'new';
  return (
    <AfterFirstFetch of="own">
      <EmptyState
        icon="library"
        title={t(`empty.${standing}.title`)}
        message={t(`empty.${standing}.${teaches ? 'teacher' : 'student'}`)}
      >
        {teaches && !hasGroups && (
          <Button
            label={t('groups:form.create')}
            onPress={() => navigation.navigate('GroupForm')}
          />
        )}
        {teaches && hasGroups && (
          <Button
            label={t('upload.attach')}
            onPress={() => navigation.navigate('UploadMaterial')}
          />
        )}
        <Button
          variant={teaches || hasGroups ? 'secondary' : 'primary'}
          label={t('empty.join')}
          onPress={() => navigation.navigate('JoinGroup')}
        />
      </EmptyState>
    </AfterFirstFetch>
  );
}
