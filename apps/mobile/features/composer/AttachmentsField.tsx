import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, IconButton, Row, RowGroup } from '@/components/ui';
import { useRecordsByKey } from '@/data';
import { useMayPost } from '@/features/groups';
import { MaterialPicker } from './MaterialPicker';

interface Props {
  value: string[];
  onChange: (materialIds: string[]) => void;
  error?: string;
  /** Another way to add one. */
  children: ReactNode;
}

export function AttachmentsField({ value, onChange, error, children }: Props): ReactNode {
  const { t } = useTranslation('wall');
  const materials = useRecordsByKey('materials');
  const own = Object.values(materials).filter(useMayPost());
  const attached = value.flatMap((id) => materials[id] ?? []);
  const [picking, setPicking] = useState(false);

  return (
    <Field label={t('attachments.title')} error={error}>
      {attached.length > 0 && (
        <RowGroup>
          {attached.map(({ id, title, pageCount }) => (
            <Row
              key={id}
              icon="document-text"
              label={title}
              detail={t('attachments.pages', { count: pageCount })}
            >
              <IconButton
                variant="plain"
                icon="close"
                label={t('attachments.remove', { title })}
                className="-mr-2"
                onPress={() => onChange(value.filter((other) => other !== id))}
              />
            </Row>
          ))}
        </RowGroup>
      )}
      {own.length > 0 && (
        <Button
          compact
          variant="secondary"
          icon="library-outline"
          label={t('attachments.choose')}
          onPress={() => setPicking(true)}
        />
      )}
      {children}
      {picking && (
        <MaterialPicker
          materials={own}
          {...{ value, onChange }}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
