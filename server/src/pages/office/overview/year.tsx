import type { ReactElement, ReactNode } from 'react';

import { addMonths } from '../../../features/overview/months';
import type { MonthFigures } from '../../../features/overview/service';
import type { Format } from '../../../i18n/format';
import { hrefHere } from '../../links';
import { Card } from '../../parts/card';
import { Figures } from '../parts/facts';
import { Choices, readChoice } from '../parts/navigation';
import { Table, type Column } from '../parts/table';
import { useOffice } from '../visit';

const MEASURES = ['commissionCents', 'salesCents', 'voucherCount', 'stayCount'] as const;
type Measure = (typeof MEASURES)[number];

function show(format: Format, measure: Measure, value: number): string {
  return measure.endsWith('Cents') ? format.money(value) : format.count(value);
}

function Chart({ year }: { year: MonthFigures[] }): ReactElement {
  const visit = useOffice();
  const { t, format } = visit;
  const measure = readChoice(visit, MEASURES);
  const highest = Math.max(...year.map((figures) => figures[measure]));
  return (
    <Card title={t('office.year.chart')}>
      <Choices choices={MEASURES} labelOf={(name) => t(`office.measures.${name}`)} />
      <div role="img" aria-label={t('office.year.chartLabel')}>
        <small>{show(format, measure, highest)}</small>
        <div className="chart">
          {year.toReversed().map(({ month, [measure]: value }) => (
            <div key={month} title={`${format.monthTitle(month)}: ${show(format, measure, value)}`}>
              <i style={{ height: `${(100 * value) / (highest || 1)}%` }} />
              <span>{format.shortMonth(month)}</span>
            </div>
          ))}
        </div>
      </div>
    </Card>
  );
}

interface Props {
  /** Twelve months, newest first. */
  year: MonthFigures[];
  monthsSoFar: string[];
  /** Drawn beside the chart. */
  children: ReactNode;
}

export function YearCards({ year, monthsSoFar, children }: Props): ReactElement {
  const visit = useOffice();
  const { t, format } = visit;
  const latest = year[0] as MonthFigures;
  const otherYears = [
    { through: addMonths(latest.month, -12), label: t('office.year.earlier') },
    { through: addMonths(latest.month, 12), label: t('office.year.later') },
  ].filter(({ through }) => monthsSoFar.includes(through));
  const columns = MEASURES.map((measure): Column<MonthFigures> => ({
    heading: t(`office.measures.${measure}`),
    kind: 'number',
    cell: (figures) => show(format, measure, figures[measure]),
  }));

  return (
    <>
      <h2>{format.monthTitle(latest.month)}</h2>
      <Figures figures={columns.map(({ heading, cell }) => [heading, cell(latest)])} />
      <div className="columns">
        {children}
        <Chart year={year} />
      </div>
      <Card title={t('office.year.table')}>
        <Table
          rows={year.filter(({ month }) => monthsSoFar.includes(month))}
          columns={[
            { heading: t('office.month'), cell: ({ month }) => format.monthTitle(month) },
            ...columns,
          ]}
        />
        <small>{t('office.year.note')}</small>
        {otherYears.length > 0 && (
          <div className="row">
            {otherYears.map(({ through, label }) => (
              <a key={through} className="button" href={hrefHere(visit, { through })}>
                {label}
              </a>
            ))}
          </div>
        )}
      </Card>
    </>
  );
}
