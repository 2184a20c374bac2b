import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { colors, radii, space, type Tone } from '@/constants/theme';
import { haptic } from '@/services/haptics';
import { isInDoubt, isUnconfirmed } from '@/store/attempts';
import type { WriteState } from '@/store/use-write';

import { Button } from './button';
import { IconPlate } from './icon';
import { Column } from './layout';
import { WriteButton, WriteNotice } from './notice';
import { Text } from './text';
import { DoubleTapShield } from './touchable';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  tone?: Tone;
}

interface DialogProps extends Question {
  /** The write that `onConfirm` sends. The dialog shows its outcome, and closes when it is done. */
  write: WriteState;
  onConfirm(): unknown;
  onClose(): void;
  children?: ReactNode;
}

/** A question that is open for as long as it is mounted, so it goes when its subject does. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon = 'alert',
  tone = 'danger',
  write,
  onConfirm,
  onClose,
  children,
}: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { status } = write;
  // "Keep my voucher" would promise what the phone no longer knows.
  const canBackOut = !isUnconfirmed(write) && status !== 'refused';
  const close = (): void => {
    if (status === 'sending') return;
    if (status !== 'unconfirmed') write.dismiss();
    onClose();
  };

  const opened = useRef(false);
  const follow = useEffectEvent(() => {
    if (opened.current) {
      if (status === 'done') close();
      return;
    }
    opened.current = true;
    // How the same write ended last time is no answer to this question.
    if (!isInDoubt(write)) write.dismiss();
    Keyboard.dismiss();
    haptic('warning');
  });
  useLayoutEffect(() => follow(), [status]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Column gap="md" style={styles.dialog}>
          <Column centered>
            <IconPlate name={icon} tone={tone} shape="disc" size={64} />
          </Column>
          <Text variant="heading" role="heading" centered>
            {title}
          </Text>
          {canBackOut && (
            <>
              <Text variant="detail" ink="neutral" centered>
                {message}
              </Text>
              {children}
            </>
          )}
          <Column gap="sm">
            {status === 'refused' ? (
              <WriteNotice write={write} />
            ) : (
              <WriteButton
                write={write}
                label={confirmLabel}
                tone={tone}
                onPress={status === 'unconfirmed' ? write.retry : onConfirm}
              />
            )}
            <Button
              label={canBackOut ? (cancelLabel ?? t('common.notNow')) : t('common.close')}
              variant="text"
              tone="neutral"
              disabled={status === 'sending'}
              onPress={close}
            />
          </Column>
        </Column>
      </ScrollView>
      <DoubleTapShield />
    </Modal>
  );
}

type LocalQuestion = Question & { action(): unknown };

const NO_WRITE: WriteState = { status: 'idle', retry: () => undefined, dismiss: () => undefined };

const Ask = createContext<Dispatch<SetStateAction<LocalQuestion | null>>>(() => undefined);

/** Asks before a step that stays on the phone. The question goes with its caller or its `subject`. */
export function useConfirm(subject?: unknown): (question: LocalQuestion) => void {
  const setQuestion = use(Ask);
  const asked = useRef<LocalQuestion>(null);
  useEffect(
    () => () => setQuestion((open) => (open === asked.current ? null : open)),
    [setQuestion, subject],
  );
  return (question) => {
    asked.current = question;
    setQuestion(question);
  };
}

export function ConfirmHost({ children }: { children: ReactNode }): ReactNode {
  const [question, setQuestion] = useState<LocalQuestion | null>(null);
  const close = (): void => setQuestion(null);
  const confirm = (): void => {
    close();
    question?.action();
  };
  return (
    <Ask value={setQuestion}>
      {children}
      {question && (
        <ConfirmDialog {...question} write={NO_WRITE} onConfirm={confirm} onClose={close} />
      )}
    </Ask>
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
