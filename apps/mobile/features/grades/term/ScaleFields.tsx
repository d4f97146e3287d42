import { maxCount } from '@textbook/contract';
import { presetScales, type PresetScale } from '@textbook/gradebook';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Box, Card, FormTextField, IconButton, Text, useFormats } from '@/components/ui';
import { Select } from '@/components/ui/Select';
import { useNotation } from '../useGradebook';
import { typedScale, type GradingForm } from './gradingForm';

const presets = Object.keys(presetScales) as PresetScale[];
const choices = ['none', ...presets, 'own'] as const;
type Choice = (typeof choices)[number];

export function ScaleFields({ form: { control } }: { form: GradingForm }): ReactNode {
  const { t } = useTranslation('term');
  const formats = useFormats();
  const notation = useNotation();
  const { fields, insert, remove, replace } = useFieldArray({ control, name: 'scale' });
  const steps = useWatch({ control, name: 'scale' });
  const isChosen = (preset: PresetScale): boolean =>
    JSON.stringify(typedScale(presetScales[preset], notation)) === JSON.stringify(steps);
  const matching: Choice = steps.length === 0 ? 'none' : (presets.find(isChosen) ?? 'own');
  // Her own boundaries stay open, also while they equal a preset.
  const [isOwn, setIsOwn] = useState(matching === 'own');
  const choice = isOwn ? 'own' : matching;

  /** Her own boundaries start from the scale that she had. */
  function choose(next: Choice): void {
    setIsOwn(next === 'own');
    if (next === 'none') replace([]);
    else if (next !== 'own') replace(typedScale(presetScales[next], notation));
    else if (steps.length === 0) replace(typedScale(presetScales.letters, notation));
  }

  const boundaries =
    choice === 'none' || choice === 'own'
      ? undefined
      : presetScales[choice].map(
          ({ label, from }) => `${label}\u00a0≥\u00a0${formats.number(from)}%`,
        );

  return (
    <>
      <Select
        label={t('scale.title')}
        hint={boundaries?.join(' · ')}
        options={choices.map((value) => ({ value, label: t(`scale.${value}`) }))}
        value={choice}
        onChange={choose}
      />
      {choice === 'own' && (
        <Card className="gap-2 pr-1">
          <Box aria-hidden className="flex-row gap-2 pr-24">
            {(['grade', 'from'] as const).map((heading) => (
              <Text key={heading} variant="label" tone="muted" className="flex-1">
                {t(`scale.${heading}`)}
              </Text>
            ))}
          </Box>
          {fields.map(({ id }, index) => {
            const place = t('scale.gradeAt', { number: index + 1 });
            const name = steps[index]?.label.trim() || place;
            return (
              <Box key={id} className="flex-row items-start gap-2">
                <FormTextField
                  control={control}
                  name={`scale.${index}.label`}
                  label={place}
                  hideLabel
                  autoCorrect={false}
                  className="flex-1"
                />
                <FormTextField
                  control={control}
                  name={`scale.${index}.from`}
                  label={t('scale.fromOf', { name })}
                  hideLabel
                  inputMode="decimal"
                  className="flex-1"
                />
                <Box className="flex-row pt-0.5">
                  <IconButton
                    variant="plain"
                    icon="add"
                    label={t('scale.insert', { name })}
                    disabled={fields.length >= maxCount.scaleSteps}
                    onPress={() => insert(index + 1, { label: '', from: '' })}
                  />
                  <IconButton
                    variant="plain"
                    icon="trash-outline"
                    label={t('scale.remove', { name })}
                    disabled={fields.length === 1}
                    onPress={() => remove(index)}
                  />
                </Box>
              </Box>
            );
          })}
        </Card>
      )}
    </>
  );
}
