import { fields, LIMITS, type Page } from '@ospiva/contract';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';

import type { BusinessLabelRecord } from '../../../features/businesses/records';
import type { PageRequest } from '../../../paging';
import { readForm } from '../../../read-form';
import { hrefHere, hrefTo, type Query } from '../../links';
import type { Visit } from '../../page';
import { Field } from '../../parts/form';
import { useOffice } from '../visit';

const PAGE_SIZE = 50;

const listQuery = z.object({ q: fields.search.default(''), cursor: z.string().optional() });

/** The search, and the page of the list, that the address asks for. */
export function readListQuery({ request }: Visit): PageRequest & { q: string } {
  return { ...readForm(listQuery, request.query), limit: PAGE_SIZE };
}

/** The choice that the address makes among these, or else the first. */
export function readChoice<Name extends string>(
  { request }: Visit,
  choices: readonly [Name, ...Name[]],
): Name {
  return choices.find((name) => name === request.query.show) ?? choices[0];
}

/** One page of a list that is whole in memory. Its cursor is a position. */
export function slicePage<Item>(items: Item[], { cursor, limit }: PageRequest): Page<Item> {
  const start = Number(cursor) || 0;
  const end = start + limit;
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}

interface LinkProps {
  to: string;
  query?: Query;
  current?: boolean;
  className?: string;
  children: ReactNode;
}

export function Link({ to, query, current, className, children }: LinkProps): ReactElement {
  const href = hrefTo(useOffice(), to, query);
  return (
    <a href={href} className={className} aria-current={current || undefined}>
      {children}
    </a>
  );
}

/** A link that is marked while its page is the one on show. */
export function Tab(props: Pick<LinkProps, 'to' | 'children'>): ReactElement {
  return <Link {...props} current={props.to === useOffice().request.path} />;
}

export function BusinessLink({ business }: { business: BusinessLabelRecord }): ReactElement {
  const { t } = useOffice();
  return (
    <Link to={`/office/businesses/${business.id}`}>
      {business.closed ? t('office.closedBusiness') : business.name}
    </Link>
  );
}

export function Pager({ nextCursor }: Pick<Page<unknown>, 'nextCursor'>): ReactNode {
  const visit = useOffice();
  const isFirst = !visit.request.query.cursor;
  if (isFirst && !nextCursor) return null;
  return (
    <div className="row">
      {!isFirst && (
        <a className="button" href={hrefHere(visit, { cursor: null })}>
          {visit.t('office.firstPage')}
        </a>
      )}
      {nextCursor && (
        <a className="button" href={hrefHere(visit, { cursor: nextCursor })}>
          {visit.t('office.nextPage')}
        </a>
      )}
    </div>
  );
}

interface ChoicesProps<Name> {
  choices: readonly [Name, ...Name[]];
  labelOf(name: Name): string;
}

/** Links that make the choice which `readChoice` reads. */
export function Choices<Name extends string>({
  choices,
  labelOf,
}: ChoicesProps<Name>): ReactElement {
  const visit = useOffice();
  const chosen = readChoice(visit, choices);
  return (
    <div className="row chips">
      {choices.map((show) => (
        <a
          key={show}
          href={hrefHere(visit, { show, cursor: null })}
          aria-current={show === chosen || undefined}
        >
          {labelOf(show)}
        </a>
      ))}
    </div>
  );
}

export function SearchForm({ label, show }: { label: string; show: string }): ReactElement {
  const visit = useOffice();
  const { q } = readListQuery(visit);
  return (
    <form role="search" className="search">
      <input type="hidden" name="show" value={show} />
      <Field type="search" name="q" label={label} initial={q} maxLength={LIMITS.searchLength} />
      <button className="button">{visit.t('office.search')}</button>
    </form>
  );
}
