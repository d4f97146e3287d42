import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/components/navigation';
import { Box, Button, Icon, RoundIcon, RowGroup, Screen, Text, Touchable } from '@/components/ui';

/** The articles in order, each with its icon. Their text ships with the app, so they work offline. */
const articles = [
  ['connection', 'cloud-offline'],
  ['signIn', 'key'],
  ['joinCode', 'people'],
  ['download', 'download'],
  ['search', 'search'],
  ['sync', 'sync'],
  ['notSent', 'chatbubble'],
  ['notifications', 'notifications'],
  ['upload', 'cloud-upload'],
  ['export', 'stats-chart'],
] as const;

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactNode {
  const { t } = useTranslation('help');
  const contact = (
    <Button icon="mail" label={t('contact.title')} onPress={() => navigation.navigate('Support')} />
  );
  return (
    <Screen title={t('title')} footer={contact}>
      <RowGroup title={t('troubleshooting')}>
        {articles.map((article) => (
          <Article key={article[0]} article={article} />
        ))}
      </RowGroup>
    </Screen>
  );
}

function Article({ article: [name, icon] }: { article: (typeof articles)[number] }): ReactNode {
  const { t } = useTranslation('help');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-3 py-3"
      >
        <RoundIcon name={icon} />
        <Text weight="medium" className="flex-1">
          {t(`articles.${name}.title`)}
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </Touchable>
      {open && (
        <Box className="gap-3 pb-4">
          {t(`articles.${name}.body`)
            .split('\n')
            .map((paragraph) => (
              <Text key={paragraph} selectable tone="muted">
                {paragraph}
              </Text>
            ))}
        </Box>
      )}
    </>
  );
}
