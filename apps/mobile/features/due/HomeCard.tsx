import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, Button, Icon, ProgressRing, Text, Touchable, type Tone } from '@/components/ui';
import type { Homework } from './agenda';
import { HomeworkRow } from './HomeworkRow';

/** The first is the large one. */
export type Line = [words: string, tone: Tone];

interface Props {
  title: string;
  lines: Line[];
  done: number;
  total: number;
  /** In the ring, with the caption below it. */
  figure: string;
  caption: string;
  next: Homework[];
  now: Date;
  /** Whether there is a list to lead to. */
  hasHomework: boolean;
  onPress: () => void;
}

/** The large card that Groups opens with: a ring and a few lines, then the next homework. */
export function HomeCard(props: Props): ReactNode {
  const { title, lines, done, total, figure, caption, next, now, hasHomework, onPress } = props;
  const { t } = useTranslation('due');
  const { navigate } = useNavigation();
  const ringTone = done === total ? 'success' : 'accent';

  return (
    <Box className="rounded-2xl bg-card">
      <Touchable
        className="flex-row flex-wrap items-center justify-center gap-5 rounded-2xl p-5"
        onPress={onPress}
      >
        <ProgressRing
          size={112}
          value={total && done / total}
          tone={ringTone}
          label={total > 0 ? t('progress', { done, total }) : t('none.title')}
        >
          {total > 0 ? (
            <>
              <Text variant="title" tone={ringTone} allowFontScaling={false}>
                {figure}
              </Text>
              <Text variant="caption" tone="muted" allowFontScaling={false} className="-mt-0.5">
                {caption}
              </Text>
            </>
          ) : (
            <Icon name="checkmark-done" size={40} tone="muted" />
          )}
        </ProgressRing>
        <Box className="shrink grow basis-[108px] gap-0.5">
          <Text variant="heading" className="text-left">
            {title}
          </Text>
          {lines.map(([words, tone], index) => (
            <Text
              key={words}
              variant={index === 0 ? 'body' : 'label'}
              weight={index === 0 ? 'semibold' : 'regular'}
              tone={tone}
              className="text-left"
            >
              {words}
            </Text>
          ))}
        </Box>
      </Touchable>
      {next.map((homework) => (
        <Box key={homework.post.id} className="border-t border-hairline">
          <HomeworkRow homework={homework} now={now} />
        </Box>
      ))}
      {hasHomework && (
        <Box className="border-t border-hairline">
          <Button compact variant="plain" label={t('all')} onPress={() => navigate('Due')} />
        </Box>
      )}
    </Box>
  );
}
