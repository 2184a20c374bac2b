import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ContactButton } from '@/components/support/contact-button';
import type { IconName } from '@/constants/icons';
import { radii, space, tones, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { failureText } from '@/i18n/errors';
import { failedWith } from '@/services/api/failure';
import { isUnconfirmed } from '@/store/attempts';
import type { WriteState } from '@/store/use-write';

import { Button, type ButtonProps } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  /** It reports something that has just happened, so a screen reader says it. */
  urgent?: boolean;
  children?: ReactNode;
}

export function Notice({ tone, icon, title, detail, urgent, children }: NoticeProps): ReactNode {
  useAnnouncement(urgent ? [title, detail].join(' ') : null);
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Row gap="sm" role={urgent ? 'alert' : undefined} style={styles.message}>
        <Icon name={icon} ink={tone} />
        <Column fill>
          <Text variant="label" ink={tone}>
            {title}
          </Text>
          {detail && <Text variant="detail">{detail}</Text>}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Says in place why a call failed. Draws nothing when there is no error. */
export function FailureNotice({
  error,
  detail,
}: {
  error: Error | null | undefined;
  detail?: string;
}): ReactNode {
  if (!error) return null;
  const icon = failedWith(error, 'offline') ? 'offline' : 'alert';
  return (
    <Notice urgent tone="failure" icon={icon} title={failureText(error)} detail={detail}>
      {failedWith(error, 'business_suspended') && <ContactButton />}
    </Notice>
  );
}

interface WriteNoticeProps {
  write: WriteState;
  /** Says what may have happened, where "It may have gone through" would leave that open. */
  doubt?: string;
}

function Outcome({
  write,
  doubt,
  children,
}: WriteNoticeProps & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (write.editedSince) {
    return <Notice urgent tone="primary" icon="info" title={t('write.editedSince')} />;
  }
  if (!isUnconfirmed(write)) {
    const waits = write.status === 'unsent' && write.stored === 'untilDismissed';
    return (
      <FailureNotice error={write.error} detail={waits ? t('write.waitsOnHome') : undefined} />
    );
  }

  const cause = t(failedWith(write.error, 'offline') ? 'write.offline' : 'write.noAnswer');
  return (
    <Notice
      urgent
      tone="warning"
      icon="waiting"
      title={t('write.unconfirmed')}
      detail={`${cause} ${doubt ?? t('write.doubt')}`}
    >
      {children}
    </Notice>
  );
}

/** A write's outcome, where the control that started it is not at hand to offer the retry. */
export function WriteNotice(props: WriteNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Outcome {...props}>
      <Button
        compact
        variant="outline"
        icon="retry"
        label={t('write.retry')}
        busy={props.write.status === 'sending'}
        onPress={props.write.retry}
      />
    </Outcome>
  );
}

/** The button that starts a write, under its outcome. It shows progress, and turns into Retry. */
export function WriteButton({
  write,
  doubt,
  retryLabel,
  ...button
}: WriteNoticeProps & ButtonProps & { retryLabel?: string }): ReactNode {
  const { t } = useTranslation();
  const retry = { icon: 'retry', label: retryLabel ?? t('write.retry'), disabled: false } as const;
  return (
    <>
      <Outcome write={write} doubt={doubt} />
      <Button
        {...button}
        {...(isUnconfirmed(write) && retry)}
        busy={write.status === 'sending' || button.busy}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch', padding: space.md, borderRadius: radii.field },
  message: { alignItems: 'flex-start' },
});
