import { StackActions, useNavigation, type Route } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';

import type { BusinessTabs, CustomerTabs } from './routes';

type Tabs = CustomerTabs & BusinessTabs;

/** Opens a tab as new, without the search, filters and scroll position that it was left with. */
export function useOpenTab(): <Name extends keyof Tabs>(name: Name, params?: Tabs[Name]) => void {
  const navigation = useNavigation();
  return (screen, params) => {
    // The Directory's own tabs are a navigator, whose state outlives its screens.
    const firstTab = screen === 'Directory' ? { screen: 'merchant' } : undefined;
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen,
        params: { ...firstTab, ...params, openedAt: Date.now() },
      }),
    );
  };
}

interface LayoutProps {
  route: Route<string, object | undefined>;
  children: ReactElement;
}

function FreshTab({ route, children }: LayoutProps): ReactElement {
  // The tab bar opens a tab with no parameters, which leaves it as it was.
  const [key, setKey] = useState<number>();
  const { openedAt = key } = (route.params ?? {}) as { openedAt?: number };
  if (openedAt !== key) setKey(openedAt);
  return <Fragment key={openedAt}>{children}</Fragment>;
}

/** The `screenLayout` of a tab navigator, which remounts a tab that `useOpenTab` opens. */
export function freshTabLayout({ route, children }: LayoutProps): ReactElement {
  return <FreshTab route={route}>{children}</FreshTab>;
}
