import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, space, tones, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { failureText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import { failedWith } from '@/services/api/failure';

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
  error: Error | null;
  detail?: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (!error) return null;

  const usedAt =
    failedWith(error, 'voucher_already_registered') && error.refusal.details?.registeredLocal;
  return (
    <Notice
      urgent
      tone="failure"
      icon={failedWith(error, 'offline') ? 'offline' : 'alert'}
      title={failureText(error)}
      detail={usedAt ? t('voucher.usedOn', { when: format.clock(String(usedAt)) }) : detail}
    />
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch', padding: space.md, borderRadius: radii.field },
  message: { alignItems: 'flex-start' },
});
