import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FairWeather } from '@/components/brand/ornaments';
import type { IconName } from '@/constants/icons';
import { space, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Button, type ButtonProps } from './button';
import { IconPlate } from './icon';
import { Column } from './layout';
import { Text } from './text';

export interface MessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail?: string;
  action?: ButtonProps;
  /** It is the result of what the user just did, so a screen reader says it. */
  urgent?: boolean;
}

/** What a screen says when it is empty, has failed, or has finished its job. */
export function Message({
  icon,
  tone = 'primary',
  title,
  detail,
  action,
  urgent,
}: MessageProps): ReactNode {
  useAnnouncement(urgent ? [title, detail].join(' ') : null);
  return (
    <Column gap="lg" centered style={styles.message}>
      <Column centered style={styles.picture}>
        {(tone === 'primary' || tone === 'success') && <FairWeather />}
        <IconPlate name={icon} tone={tone} shape="disc" size={96} />
      </Column>
      <Column gap="xs" role={urgent ? 'alert' : undefined} style={styles.words}>
        <Text variant={tone === 'success' ? 'title' : 'heading'} role="heading" centered>
          {title}
        </Text>
        {detail && (
          <Text {...(tone === 'success' ? { variant: 'heading' } : { ink: 'neutral' })} centered>
            {detail}
          </Text>
        )}
      </Column>
      {action && <Button variant="outline" compact {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: space.xl, paddingHorizontal: space.sm },
  picture: { width: 200 },
  words: { alignSelf: 'stretch' },
});
