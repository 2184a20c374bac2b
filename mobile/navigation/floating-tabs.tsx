import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type Ink } from '@/components/ui';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-clearance';
import { haptic } from '@/services/haptics';

import { TabButton } from './tab-button';

const TAB_ICONS = {
  Home: 'home',
  Directory: 'shop',
  Vouchers: 'voucher',
  Customers: 'people',
  Agreements: 'agreement',
} as const;
const ACTION_ICONS = { MyQr: 'qr', CheckInDates: 'checkIn', ScanVoucher: 'scan' } as const;

/** The screen that the round button opens. */
export type MainAction = keyof typeof ACTION_ICONS;

/** As in a system bar, it keeps its size; on iOS a long press shows it enlarged. */
function Label({ ink, children }: { ink: Ink; children: ReactNode }): ReactNode {
  return (
    <Text
      variant="caption"
      ink={ink}
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.label}
    >
      {children}
    </Text>
  );
}

function Capsule(bar: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.capsule}>
      {bar.state.routes.map(({ key, name }, index) => {
        const { title, tabBarBadge: count } = bar.descriptors[key]?.options ?? {};
        const selected = index === bar.state.index;
        const ink = selected ? 'primary' : 'inverse';
        return (
          <TabButton
            key={key}
            bar={bar}
            name={name}
            label={count ? t('tabs.withBadge', { title, badge: count }) : title}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            style={[styles.item, styles.tab, selected && styles.selected]}
          >
            <Icon name={TAB_ICONS[name as keyof typeof TAB_ICONS]} ink={ink} />
            <Label ink={ink}>{title}</Label>
            {count && (
              <View style={styles.badge}>
                <Label ink="plain">{count}</Label>
              </View>
            )}
          </TabButton>
        );
      })}
    </View>
  );
}

/**
 * A capsule of named tabs and a round button for the role's main action, on a strip of their own
 * beneath the screen. A lone tab is no choice, so the action then takes the whole strip.
 */
export function FloatingTabs({
  action,
  ...bar
}: BottomTabBarProps & { action: MainAction }): ReactNode {
  const { t } = useTranslation();
  const hasTabs = bar.state.routes.length > 1;
  const label = t(`tabs.${action}.label`);
  return (
    <View style={[styles.bar, { paddingBottom: useBottomInset() - space.xs }]}>
      {hasTabs && <Capsule {...bar} />}
      <Touchable
        label={label}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={() => {
          haptic('select');
          bar.navigation.navigate(action);
        }}
        style={[styles.item, styles.action, !hasTabs && styles.wide]}
      >
        <Icon name={ACTION_ICONS[action]} size={22} ink="plain" />
        {hasTabs ? (
          <Label ink="plain">{t(`tabs.${action}.short`)}</Label>
        ) : (
          <Text variant="strong">{label}</Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 6,
    paddingTop: space.sm,
    paddingHorizontal: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  capsule: {
    flex: 1,
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
  item: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  tab: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 },
  selected: { backgroundColor: colors.page },
  // It has no fixed width, so a long label widens it.
  action: {
    minWidth: sizes.tabBar,
    minHeight: sizes.tabBar,
    paddingHorizontal: space.md,
    backgroundColor: colors.sun,
  },
  wide: { flex: 1, flexDirection: 'row', gap: space.sm },
  label: { maxWidth: '100%' },
  badge: {
    position: 'absolute',
    top: 1,
    left: '56%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.sun,
  },
});
