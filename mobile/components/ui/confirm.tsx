import { useMutation } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors, radii, space, type Tone } from '@/constants/theme';
import { haptic } from '@/services/haptics';

import { Button } from './button';
import { IconPlate } from './icon';
import { Column } from './layout';
import { FailureNotice } from './notice';
import { Text } from './text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  tone?: Tone;
  /** The dialog shows its progress, and stays open with the reason if it fails. */
  action(): unknown;
}

const Ask = createContext<(question: Question) => void>(() => undefined);

export function useConfirm(): (question: Question) => void {
  return use(Ask);
}

export function ConfirmHost({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useState<Question | null>(null);
  return (
    <Ask value={setQuestion}>
      {children}
      {question && <Dialog {...question} onClose={() => setQuestion(null)} />}
    </Ask>
  );
}

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = 'alert',
  tone = 'danger',
  action,
  onClose,
}: Question & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => action(),
    onSuccess: onClose,
  });
  useEffect(() => {
    Keyboard.dismiss();
    haptic('warning');
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => isPending || onClose()}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Column gap="md" style={styles.dialog}>
          <Column centered>
            <IconPlate name={icon} tone={tone} shape="disc" size={64} />
          </Column>
          <Text variant="heading" role="heading" centered>
            {title}
          </Text>
          <Text variant="detail" ink="neutral" centered>
            {message}
          </Text>
          <FailureNotice error={error} />
          <Column gap="xs">
            <Button label={confirmLabel} tone={tone} busy={isPending} onPress={mutate} />
            <Button
              label={cancelLabel ?? t('common.notNow')}
              variant="text"
              tone="neutral"
              disabled={isPending}
              onPress={onClose}
            />
          </Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    padding: 20,
    paddingBottom: space.md,
    borderRadius: radii.dialog,
    backgroundColor: colors.page,
  },
});
