import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Box, classes, Icon, Text, Touchable, useIsWide } from '@/components/ui';
import { tabs } from './tabs';

/** Along the bottom of a phone, and a rail down the side of a wide screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const wide = useIsWide();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  const open = (index: number): void => {
    const route = state.routes[index];
    if (!route) return;
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  };

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(wide ? 0 : event.nativeEvent.layout.height)}
      className={classes(
        'border-hairline bg-page',
        wide ? 'w-24 gap-3 border-r' : 'flex-row border-t',
      )}
      style={
        wide
          ? { paddingTop: insets.top + 16 }
          : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }
      }
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          active={index === state.index}
          wide={wide}
          onPress={() => open(index)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: (typeof tabs)[number];
  active: boolean;
  wide: boolean;
  onPress: () => void;
}

const useNoBadge = (): number => 0;
const useNothingUnsent = (): boolean => false;

function TabButton({ tab, active, wide, onPress }: TabButtonProps): ReactNode {
  const { key, icon, useBadge = useNoBadge, useUnsent = useNothingUnsent } = tab;
  const { t } = useTranslation(['common', key]);
  const count = useBadge();
  const title = t(`${key}:title`);
  const label = count > 0 ? t('tabWithBadge', { title, count }) : title;
  const unsent = useUnsent();
  const tone = active ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      // A second tap does no harm here, and after the browser's Back it is meant.
      repeats
      aria-selected={active}
      aria-label={unsent ? t('tabWithUnsent', { label }) : label}
      onPress={onPress}
      className={classes(
        'items-center gap-0.5 rounded-xl pb-1.5 pt-2.5 web:!-outline-offset-2',
        !wide && 'flex-1',
      )}
    >
      <Box>
        <Icon name={active ? icon : `${icon}-outline`} size={25} tone={tone} />
        <Box className="absolute -top-1.5 left-[23px]">
          <Badge small count={count} tone="onDanger" />
        </Box>
        {unsent && (
          <Box className="absolute -top-1.5 right-6 rounded-full bg-page">
            <Icon name="alert-circle" size={18} tone="danger" />
          </Box>
        )}
      </Box>
      <Text
        variant="caption"
        weight="medium"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={{ fontSize: 11 }}
      >
        {title}
      </Text>
    </Touchable>
  );
}
