import type { ReactNode } from 'react';

import type { Tone } from '@/constants/theme';

import { HeroCard } from './card';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

/** In characters. A longer figure already fills a small phone's width. */
const LONGEST_TO_SCALE = 8;

interface Props {
  label: string;
  figure: string;
  note: string;
  tone?: Tone;
  onPress?(): void;
}

export function HeroFigure({ label, figure, note, tone, onPress }: Props): ReactNode {
  return (
    <HeroCard tone={tone} onPress={onPress}>
      <Row>
        <Column fill accessible={!onPress}>
          <Text variant="label" ink="inverse">
            {label}
          </Text>
          <Text variant="figure" ink="inverse" allowFontScaling={figure.length <= LONGEST_TO_SCALE}>
            {figure}
          </Text>
          <Text variant="detail" ink="inverse">
            {note}
          </Text>
        </Column>
        {onPress && <Icon name="forward" ink="inverse" />}
      </Row>
    </HeroCard>
  );
}
