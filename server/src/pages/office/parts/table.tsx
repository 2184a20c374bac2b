import type { ReactElement, ReactNode } from 'react';

export interface Column<Row> {
  heading: string;
  cell(row: Row): ReactNode;
  /** Numbers are aligned to the right. An unlabelled column's heading is for screen readers. */
  kind?: 'number' | 'unlabelled';
}

interface Props<Row> {
  rows: Row[];
  /** The first one names the row. */
  columns: [Column<Row>, ...Column<Row>[]];
  /** Said in place of a table that has no rows. */
  empty?: string;
}

/** On a phone, each row becomes a short list under its name. */
export function Table<Row>({ rows, columns, empty }: Props<Row>): ReactElement {
  if (rows.length === 0) return <p className="soft">{empty}</p>;
  const [name, ...others] = columns;
  return (
    <table className="table">
      <thead>
        <tr>
          {columns.map(({ heading, kind }) => (
            <th key={heading} scope="col" className={kind}>
              <span className={kind === 'unlabelled' ? 'unseen' : undefined}>{heading}</span>
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, index) => (
          <tr key={index}>
            <th scope="row">{name.cell(row)}</th>
            {others.map(({ heading, kind, cell }) => (
              <td
                key={heading}
                className={kind}
                data-label={kind === 'unlabelled' ? undefined : heading}
              >
                <div>{cell(row)}</div>
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}
