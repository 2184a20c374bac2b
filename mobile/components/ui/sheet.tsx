import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { colors, radii, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-clearance';

import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';

export const InSheet = createContext(false);

const useOpenSheets = create(() => ({ count: 0 }));

function countSheet(change: number): void {
  useOpenSheets.setState(({ count }) => ({ count: count + change }));
}

/** Keeps a screen reader out of the screens while a sheet covers them. */
export function BehindSheets({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column fill aria-hidden={useOpenSheets(({ count }) => count > 0)}>
      {children}
    </Column>
  );
}

interface SheetProps {
  title: string;
  onClose(): void;
  /** For content with drags of its own, such as a wheel, which would otherwise move the sheet. */
  dragsByHandleOnly?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, dragsByHandleOnly, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const modal = useRef<BottomSheetModal>(null);
  const { top } = useSafeAreaInsets();
  const paddingBottom = useBottomInset() + space.sm;

  useEffect(() => {
    Keyboard.dismiss();
    modal.current?.present();
    countSheet(1);
    return () => countSheet(-1);
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const backKey = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => backKey.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modal}
      onDismiss={onClose}
      enableContentPanningGesture={!dragsByHandleOnly}
      stackBehavior="push"
      topInset={top + space.xl}
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // By default the sheet is one adjustable element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          gap="md"
          role="dialog"
          aria-label={title}
          style={[styles.content, { paddingBottom }]}
        >
          <Row>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="expand" label={t('common.close')} onPress={onClose} />
          </Row>
          <InSheet value>{children}</InSheet>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactNode {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20 },
  title: { flex: 1 },
  background: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.fieldBorder,
  },
});
