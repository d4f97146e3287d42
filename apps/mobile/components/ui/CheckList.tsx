import type { ReactNode } from 'react';
import { Dot } from './Badge';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './options';
import { RowContent, RowGroup } from './Rows';
import { Touchable } from './Touchable';

const marks = {
  checkbox: { on: 'checkbox', off: 'square-outline' },
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof marks;
  option: Option<unknown>;
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, option, checked, onPress }: ChoiceRowProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={checked} onPress={onPress}>
      <RowContent
        label={option.label}
        detail={option.detail}
        leading={option.color ? <Dot color={option.color} size={12} /> : null}
      >
        <Icon
          name={marks[role][checked ? 'on' : 'off']}
          size={24}
          tone={checked ? 'accent' : 'muted'}
        />
      </RowContent>
    </Touchable>
  );
}

interface Props<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

/** A choice of any number of options. */
export function CheckList<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const toggle = (toggled: Value): void =>
    onChange(
      value.includes(toggled) ? value.filter((one) => one !== toggled) : [...value, toggled],
    );
  return (
    <Field {...field}>
      <RowGroup>
        {options.map((option) => (
          <ChoiceRow
            key={option.value}
            role="checkbox"
            option={option}
            checked={value.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}
