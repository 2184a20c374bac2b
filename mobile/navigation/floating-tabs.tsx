import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { colors, radii, shadows, sizes, space, tones } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-clearance';
import { haptic } from '@/services/haptics';

const TAB_ICONS = {
  Home: 'home',
  Directory: 'shop',
  Vouchers: 'voucher',
  Customers: 'people',
  Agreements: 'agreement',
} as const;
const ACTION_ICONS = { MyQr: 'qr', CheckInDates: 'checkIn', ScanVoucher: 'scan' } as const;

/** The screen that the circle opens. */
export type MainAction = keyof typeof ACTION_ICONS;

/** A capsule of named tabs, and a circle for the role's main action. Like a system bar, it keeps its size. */
export function FloatingTabs({
  state,
  descriptors,
  navigation,
  action,
}: BottomTabBarProps & { action: MainAction }): ReactNode {
  const { t } = useTranslation();
  const open = (name: string): void => {
    haptic('select');
    navigation.navigate(name);
  };

  return (
    <View style={[styles.bar, { bottom: useBottomInset() }]}>
      <View role="tablist" style={[styles.piece, styles.capsule]}>
        {state.routes.map(({ key, name }, index) => {
          const { title, tabBarBadge: count } = descriptors[key]?.options ?? {};
          const selected = index === state.index;
          const ink = selected ? 'primary' : 'inverse';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              label={count ? t('tabs.withBadge', { title, badge: count }) : title}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={() => open(name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon name={TAB_ICONS[name as keyof typeof TAB_ICONS]} ink={ink} />
              <Text variant="caption" ink={ink} allowFontScaling={false}>
                {title}
              </Text>
              {count && (
                <Text
                  variant="caption"
                  ink="inverse"
                  centered
                  allowFontScaling={false}
                  style={styles.badge}
                >
                  {count}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
      <Touchable
        label={t(`tabs.${action}.label`)}
        onPress={() => open(action)}
        style={[styles.piece, styles.circle]}
      >
        <Icon name={ACTION_ICONS[action]} size={22} ink="inverse" />
        <Text variant="caption" ink="inverse" allowFontScaling={false}>
          {t(`tabs.${action}.short`)}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  piece: {
    height: sizes.tabBar,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  capsule: { flex: 1, maxWidth: 280, flexDirection: 'row', padding: 5 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.tabBar / 2,
  },
  selected: { backgroundColor: colors.page },
  circle: {
    width: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: space.xs,
  },
  badge: {
    position: 'absolute',
    top: 1,
    left: '56%',
    minWidth: 18,
    paddingHorizontal: space.xs,
    overflow: 'hidden',
    borderRadius: 9,
    backgroundColor: tones.danger.ink,
  },
});
