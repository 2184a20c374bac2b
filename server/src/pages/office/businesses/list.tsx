import { displayEmail } from '@ospiva/contract';

import { Standing } from './frame';
import { BUSINESS_LISTS, listBusinessIds } from '../../../features/moderation/lists';
import { Card } from '../../parts/card';
import { OfficeLayout } from '../layout';
import {
  Choices,
  Link,
  Pager,
  readChoice,
  readListQuery,
  SearchForm,
  slicePage,
} from '../parts/navigation';
import { Table } from '../parts/table';
import type { OfficePage } from '../visit';

export const businessesPage: OfficePage = {
  path: '/office/businesses',
  async view(visit) {
    const { t, db } = visit;
    const query = readListQuery(visit);
    const show = readChoice(visit, BUSINESS_LISTS);
    const found = await listBusinessIds(visit, show, query.q);
    const { items: ids, nextCursor } = slicePage(found, query);
    const businesses = await db.moderation.listBusinesses(ids);

    return (
      <OfficeLayout section="businesses">
        <Card>
          <SearchForm label={t('office.businesses.search')} show={show} />
          <Choices
            choices={BUSINESS_LISTS}
            labelOf={(name) => t(`office.businesses.lists.${name}`)}
          />
          {show === 'duplicates' && <p>{t('office.businesses.duplicates')}</p>}
          <h2>{t('office.businesses.found', { count: found.length })}</h2>
          <Table
            rows={businesses.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))}
            empty={t('office.businesses.empty')}
            columns={[
              {
                heading: t('office.business'),
                cell: ({ id, name, address, city }) => (
                  <>
                    <Link to={`/office/businesses/${id}`}>{name}</Link>
                    <small>{`${address}, ${city}`}</small>
                  </>
                ),
              },
              { heading: t('office.listing.type'), cell: ({ type }) => t(`office.roles.${type}`) },
              {
                heading: t('office.listing.owner'),
                cell: ({ email }) => <span className="typed">{displayEmail(email)}</span>,
              },
              { heading: t('office.state'), cell: (business) => <Standing {...business} /> },
            ]}
          />
          <Pager nextCursor={nextCursor} />
        </Card>
      </OfficeLayout>
    );
  },
};
