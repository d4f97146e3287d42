import { foldQuery } from '@textbook/book-text';
import type { Material } from '@textbook/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Dialog } from '@/components/modals';
import { CheckList, SearchField, Text } from '@/components/ui';

/** More than this many are searched rather than scrolled. */
const LISTED = 6;

interface Props {
  materials: Material[];
  value: string[];
  onChange: (materialIds: string[]) => void;
  onClose: () => void;
}

export function MaterialPicker({ materials, value, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation('wall');
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(value);
  const { height } = useWindowDimensions();
  const wanted = foldQuery(query.trim());
  const found = materials
    .filter(({ title, subject }) => foldQuery(`${title} ${subject}`).includes(wanted))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));

  function attach(): void {
    onChange(chosen);
    onClose();
  }

  return (
    <Dialog
      title={t('attachments.choose')}
      message={t('attachments.hint')}
      action={{ label: t('attachments.attach'), onPress: attach }}
      onClose={onClose}
    >
      {materials.length > LISTED && (
        <SearchField label={t('attachments.find')} value={query} onChange={setQuery} />
      )}
      {found.length === 0 ? (
        <Text tone="muted" className="text-center">
          {t('search.none')}
        </Text>
      ) : (
        // It scrolls by itself, so that Attach stays in view.
        <ScrollView
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: height * 0.4, marginHorizontal: -16 }}
        >
          <CheckList
            hideLabel
            label={t('attachments.title')}
            options={found.map(({ id, title, subject, pageCount }) => ({
              value: id,
              label: title,
              detail: `${subject} · ${t('attachments.pages', { count: pageCount })}`,
            }))}
            value={chosen}
            onChange={setChosen}
          />
        </ScrollView>
      )}
    </Dialog>
  );
}
