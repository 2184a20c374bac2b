import { formatPhone, type Business } from '@ospiva/contract';
import type { ReactNode } from 'react';

import { REMOVABLE_PARTS, type RemovablePart } from '../../../features/moderation/records';
import { Card } from '../../parts/card';
import { ConfirmedForm } from '../../parts/form';
import { Table } from '../parts/table';
import { useOffice } from '../visit';

/** A listing's pictures and texts, each with the form that removes it. */
export function Contents(listing: Business): ReactNode {
  const { t } = useOffice();
  const nameOf = (part: RemovablePart): string => t(`office.listing.parts.${part}`);
  const picture = (url: string | null): ReactNode =>
    url && <img className="picture" src={url} alt={listing.name} />;
  const contents = {
    ...listing,
    logo: picture(listing.logoUrl),
    cover: picture(listing.coverUrl),
    phone: listing.phone && formatPhone(listing.phone),
  };
  const parts = REMOVABLE_PARTS.filter((part) => contents[part]);
  if (parts.length === 0) return null;

  return (
    <Card title={t('office.listing.contents')}>
      <Table
        rows={parts}
        columns={[
          { heading: t('office.listing.part'), cell: nameOf },
          {
            heading: t('office.listing.contents'),
            kind: 'unlabelled',
            cell: (part) => <p className="typed">{contents[part]}</p>,
          },
          {
            heading: t('office.action'),
            kind: 'unlabelled',
            cell: (part) => (
              <ConfirmedForm
                name="remove"
                subject={part}
                look="destructive"
                label={t('office.remove.open')}
                consequence={t('office.remove.consequence')}
                submit={t('office.remove.submit', { name: nameOf(part).toLowerCase() })}
              />
            ),
          },
        ]}
      />
    </Card>
  );
}
