import { Fragment, type ReactElement, type ReactNode } from 'react';

import { wallClock } from '../../../zones';
import { useOffice } from '../visit';

export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'neutral';

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return <span className={`badge ${tone}`}>{children}</span>;
}

export function Time({ instant }: { instant: string }): ReactElement {
  const { format, timeZone } = useOffice();
  return <time dateTime={instant}>{format.clock(wallClock(new Date(instant), timeZone))}</time>;
}

type Fact = [label: string, value: ReactNode];

/** Labelled values. Those that are blank are left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <dl className="facts">
      {facts.map(
        ([label, value]) =>
          value && (
            <Fragment key={label}>
              <dt>{label}</dt>
              <dd className="typed">{value}</dd>
            </Fragment>
          ),
      )}
    </dl>
  );
}

/** A row of large figures, the first being the one that matters most. */
export function Figures({ figures }: { figures: Fact[] }): ReactElement {
  return (
    <dl className="figures">
      {figures.map(([label, value]) => (
        <div key={label} className="card">
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
