import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/sheets';
import { Box, classes, Field, Text, Touchable } from '@/components/ui';
import { paperChoices, papers, usePaperChoice } from './paper';

interface Props {
  onClose: () => void;
  /** The controls of the view in use. */
  children?: ReactNode;
}

/** How books look. It leaves the page undimmed, so that each change shows as it is made. */
export function AppearanceSheet({ onClose, children }: Props): ReactNode {
  const { t } = useTranslation('reader');
  return (
    <Sheet modal={false} title={t('appearance.title')} onClose={onClose}>
      <PaperChoices />
      {children}
    </Sheet>
  );
}

function PaperChoices(): ReactNode {
  const { t } = useTranslation('reader');
  const [chosen, choose] = usePaperChoice();
  const label = t('appearance.paper');
  return (
    <Field hideLabel label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {paperChoices.map((choice) => (
          <Touchable
            key={choice}
            role="radio"
            aria-label={t(`appearance.papers.${choice}`)}
            aria-checked={choice === chosen}
            onPress={() => choose(choice)}
            className="min-w-16 grow basis-0 gap-1 rounded-xl"
          >
            <Box
              aria-hidden
              className={classes(
                'h-11 flex-row overflow-hidden rounded-xl border-2',
                choice === chosen ? 'border-accent-ink' : 'border-hairline',
              )}
            >
              {(choice === 'theme' ? [papers.white, papers.night] : [papers[choice]]).map(
                ({ name, ground, ink }) => (
                  <Box
                    key={name}
                    className="flex-1 items-center justify-center"
                    style={{ backgroundColor: ground }}
                  >
                    <Text variant="quote" allowFontScaling={false} style={{ color: ink }}>
                      Aa
                    </Text>
                  </Box>
                ),
              )}
            </Box>
            <Text
              variant="caption"
              weight="medium"
              tone={choice === chosen ? 'accent' : 'muted'}
              maxFontSizeMultiplier={1.2}
              className="text-center"
            >
              {t(`appearance.papers.${choice}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
