import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Box, IconButton, Segmented, Text } from '@/components/ui';
import { spacings, stepSize, typefaceChoices, useTypography } from './typography';

/** The text view's part of the appearance sheet. */
export function TextControls(): ReactNode {
  const { t } = useTranslation('textView');
  const [{ size, spacing, typeface }, change] = useTypography();
  const stepper = (steps: 1 | -1): ReactNode => (
    <IconButton
      repeats
      icon={steps > 0 ? 'add' : 'remove'}
      label={t(steps > 0 ? 'larger' : 'smaller')}
      disabled={stepSize(size, steps) === size}
      onPress={() => change({ size: stepSize(size, steps) })}
    />
  );
  return (
    <Box className="gap-1">
      <Box className="flex-row items-center gap-2 px-1">
        {stepper(-1)}
        <Text variant="label" weight="semibold" aria-live="polite" className="flex-1 text-center">
          {t('size', { size })}
        </Text>
        {stepper(1)}
      </Box>
      <Segmented
        hideLabel
        label={t('typeface')}
        options={typefaceChoices.map((value) => ({ value, label: t(`typefaces.${value}`) }))}
        value={typeface}
        onChange={(value) => change({ typeface: value })}
      />
      <Segmented
        hideLabel
        label={t('spacing')}
        options={spacings.map((value) => ({ value, label: t(`spacings.${value}`) }))}
        value={spacing}
        onChange={(value) => change({ spacing: value })}
      />
    </Box>
  );
}
