import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Card, Text } from '@/components/ui';
import type { OutboxEntry } from '@/data';
import { copyWords } from './copyWords';
import { DeliveryLine } from './DeliveryLine';

interface Props {
  title: string;
  text: string;
  delivery: OutboxEntry;
}

/** An unsent comment or message that has no thread left to stand in. */
export function StrandedText({ title, text, delivery }: Props): ReactNode {
  const { t } = useTranslation('comments');
  return (
    <Card>
      <Text variant="overline" tone="muted">
        {title}
      </Text>
      <Text selectable>{text}</Text>
      <Box className="-mb-2 flex-row flex-wrap items-end justify-between gap-x-4">
        <DeliveryLine delivery={delivery} />
        <Button
          compact
          variant="secondary"
          className="mb-2"
          label={t('copy')}
          onPress={() => copyWords(text)}
        />
      </Box>
    </Card>
  );
}
