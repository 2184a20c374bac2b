import { LIMITS } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import type { Search } from '@/hooks/use-search';

import { Input } from './field';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** Sits between a screen's header and its list. */
export function SearchBox({ label, search }: { label: string; search: Search }): ReactNode {
  const { t } = useTranslation();
  const clear = (
    <Touchable
      label={t('common.clearSearch')}
      onPress={() => search.setTyped('')}
      style={styles.clear}
    >
      <Icon name="stop" />
    </Touchable>
  );
  return (
    <View style={styles.box}>
      <Input
        icon="search"
        label={label}
        placeholder={label}
        value={search.typed}
        onChangeText={search.setTyped}
        maxLength={LIMITS.searchLength}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        trailing={search.typed !== '' && clear}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
  clear: { alignItems: 'center', justifyContent: 'center', marginRight: -space.md },
});
