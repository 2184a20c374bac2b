import type { ReactElement } from 'react';

import type { ExpectedSetting } from '../../../features/overview/service';
import { Card } from '../../parts/card';
import { Badge } from '../parts/facts';
import { Link } from '../parts/navigation';
import { useOffice } from '../visit';

/** Each links to the list of its own name on that page. */
const TASKS = [
  { name: 'reports', tone: 'danger', page: '/office/reports' },
  { name: 'due', tone: 'info', page: '/office/balances' },
  { name: 'old', tone: 'danger', page: '/office/balances' },
  { name: 'noBilling', tone: 'warning', page: '/office/balances' },
  { name: 'unverified', tone: 'info', page: '/office/businesses' },
  { name: 'duplicates', tone: 'warning', page: '/office/businesses' },
] as const;

interface Props {
  counts: Record<(typeof TASKS)[number]['name'], number>;
  dueCents: number;
  missingSettings: ExpectedSetting[];
}

function settingsPageFor(setting?: ExpectedSetting): string {
  if (setting === 'howToPay') return '/office/settings';
  return setting === 'terms' ? '/office/settings/terms' : '/office/settings/operator';
}

export function Attention({ counts, dueCents, missingSettings }: Props): ReactElement {
  const { t, format } = useOffice();
  const tasks = TASKS.filter(({ name }) => counts[name] > 0);
  const amount = format.money(dueCents);
  const missing = missingSettings.map((name) => t(`office.attention.settings.${name}`));

  return (
    <Card title={t('office.attention.title')}>
      <ul className="tasks">
        {tasks.map(({ name, tone, page }) => (
          <li key={name}>
            <Link to={page} query={{ show: name === 'reports' ? 'open' : name }}>
              <Badge tone={tone}>{format.count(counts[name])}</Badge>{' '}
              {t(`office.attention.${name}`, { count: counts[name], amount })}
            </Link>
          </li>
        ))}
        {missing.length > 0 && (
          <li>
            <Link to={settingsPageFor(missingSettings[0])}>
              <Badge tone="warning">{missing.length}</Badge>{' '}
              <span>
                {t('office.attention.missing', { count: missing.length })}
                <small>{missing.join(', ')}</small>
              </span>
            </Link>
          </li>
        )}
        {tasks.length + missing.length === 0 && (
          <li className="soft">{t('office.attention.none')}</li>
        )}
      </ul>
    </Card>
  );
}
