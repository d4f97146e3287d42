import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loading } from '@/components/ui';
import { useMe, useRecords, useSync } from '@/data';

export function EmptyLibrary(): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const teaches = useMe().role === 'teacher';
  const hasGroups = useRecords('groups').length > 0;
  const { since, status } = useSync();

  if (since === null && status === 'connecting') return <Loading />;
  const standing = hasGroups ? 'joined' : 'new';
  return (
    <EmptyState
      icon="library"
      title={t(`empty.${standing}.title`)}
      message={t(`empty.${standing}.${teaches ? 'teacher' : 'student'}`)}
    >
      {teaches && (
        <Button label={t('upload.attach')} onPress={() => navigation.navigate('UploadMaterial')} />
      )}
      <Button
        variant={teaches || hasGroups ? 'secondary' : 'primary'}
        label={t('empty.join')}
        onPress={() => navigation.navigate('JoinGroup')}
      />
    </EmptyState>
  );
}
