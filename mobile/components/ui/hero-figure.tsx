import type { ReactNode } from 'react';

import type { Tone } from '@/constants/theme';

import { HeroCard } from './card';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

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
          <Text variant="figure" ink="inverse">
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
