import { highlightColors, type Annotation, type HighlightColor } from '@textbook/contract';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { type MenuAction } from '@/components/modals';
import { Sheet } from '@/components/sheets';
import { classes, Icon, Text, toast, Touchable } from '@/components/ui';
import { markColors, paperColors } from './colors';

interface Props {
  /** Without one, the sheet is for a new selection. */
  mark?: Annotation;
  onColor: (color: HighlightColor) => void;
  onUnderline: () => void;
  /** `false` is skipped. */
  actions: (MenuAction | false)[];
  onHeight?: (height: number) => void;
  onClose: () => void;
}

/** What can be done with a selection or a mark. The page stays usable behind it. */
export function MarkSheet(props: Props): ReactNode {
  const { mark, onColor, onUnderline, actions, onHeight, onClose } = props;
  const { t } = useTranslation('reader');
  const underlined = mark?.kind === 'underline';
  // On a phone on its side, a second row would leave no room for the words.
  const { width, height } = useWindowDimensions();
  const oneRow = height < 480 && width >= 640;
  // The last change's Undo would lie over the colours.
  useEffect(() => toast.dismiss(), []);

  return (
    <Sheet
      modal={false}
      fullWidth={oneRow}
      title={t(`marks.kind.${mark?.kind ?? 'selection'}`)}
      {...{ onHeight, onClose }}
    >
      {mark?.text ? <Text selectable>{mark.text}</Text> : null}
      <View className={classes('gap-3', oneRow && 'flex-row items-center')}>
        {mark?.rects.length !== 0 && (
          <View className="flex-row justify-between">
            {highlightColors.map((color) => (
              <Swatch
                key={color}
                label={t(`marks.color.${color}`)}
                chosen={mark && mark.color === color}
                onPress={() => onColor(color)}
              >
                <View
                  className="size-9 items-center justify-center rounded-full"
                  style={{ backgroundColor: markColors[color].fill }}
                >
                  {mark?.color === color && (
                    <Icon name="checkmark" size={20} color={paperColors.pinInk} />
                  )}
                </View>
              </Swatch>
            ))}
            <Swatch
              label={t('marks.kind.underline')}
              chosen={mark && underlined}
              onPress={onUnderline}
            >
              <View
                className={classes(
                  'size-9 items-center justify-center rounded-full',
                  underlined ? 'bg-accent' : 'bg-field',
                )}
              >
                <Text
                  aria-hidden
                  allowFontScaling={false}
                  weight="semibold"
                  tone={underlined ? 'onAccent' : 'default'}
                >
                  A
                </Text>
                <View className="-mt-0.5 h-0.5 w-4 rounded-full bg-danger" />
              </View>
            </Swatch>
          </View>
        )}
        <View className={classes(oneRow && 'flex-1')}>
          <MarkActions actions={actions} />
        </View>
      </View>
    </Sheet>
  );
}

export function MarkActions({ actions }: Pick<Props, 'actions'>): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions
        .filter((action) => action !== false)
        .map(({ label, icon, destructive, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={onPress}
            className="min-h-14 grow items-center justify-center gap-0.5 rounded-xl bg-field px-2.5 py-1.5"
          >
            <Icon name={icon} size={20} tone={destructive ? 'danger' : 'accent'} />
            <Text variant="caption" weight="medium" tone={destructive ? 'danger' : 'default'}>
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}

interface SwatchProps {
  label: string;
  /** Given, the swatch is a checkbox; left out, a button. */
  chosen: boolean | undefined;
  onPress: () => void;
  children: ReactNode;
}

function Swatch({ label, chosen, ...props }: SwatchProps): ReactNode {
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={chosen}
      className="size-11 items-center justify-center rounded-full"
      {...props}
    />
  );
}
