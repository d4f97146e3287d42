import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../navigation';
import { Button, IconButton } from './Button';
import { Box } from './primitives';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import type { HeaderAction } from './TabScreen';
import { Text } from './Text';

interface Props extends FrameProps {
  title: string;
  subline?: ReactNode;
  /** A `caption` stands beside an icon that would not explain itself. */
  actions?: (HeaderAction & { caption?: string })[];
  /** Replaces what the back button does. Null removes it, for the detail half of a `TwoPane`. */
  onBack?: (() => void) | null;
}

/** The frame of a pushed screen: a square back button, then the title. */
export function Screen({ title, subline, actions = [], onBack, ...frame }: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const long = title.length > 18 || actions.length > 1;

  const header = (
    <Box className="min-h-[68px] flex-row items-center gap-2 py-3">
      {onBack !== null && (
        <IconButton
          icon="chevron-back"
          label={t('back')}
          onPress={onBack ?? goBack}
          className="mr-1"
        />
      )}
      <Box className="flex-1">
        <Text role="heading" variant={long ? 'heading' : 'title'} numberOfLines={subline ? 1 : 2}>
          {title}
        </Text>
        {subline ? (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subline}
          </Text>
        ) : null}
      </Box>
      {actions.map(({ caption, label, ...action }) =>
        caption ? (
          <Button
            key={label}
            compact
            variant="secondary"
            label={caption}
            aria-label={label}
            {...action}
          />
        ) : (
          <IconButton key={label} label={label} {...action} />
        ),
      )}
    </Box>
  );
  return <ScreenFrame header={header} {...frame} />;
}
