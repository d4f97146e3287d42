import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from './classes';
import { Field, type FieldProps } from './Field';
import type { Option } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice among two to four short options. They wrap when large text leaves no room. */
export function Segmented<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className="flex-row flex-wrap rounded-2xl bg-card p-1"
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              className={classes(
                'min-h-11 grow items-center justify-center rounded-xl px-3',
                chosen && 'bg-field',
              )}
            >
              <Text variant="label" weight="semibold" tone={chosen ? 'accent' : 'muted'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
