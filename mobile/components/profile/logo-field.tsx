import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, Labelled, Row } from '@/components/ui';
import type { LogoDraft } from '@/store/logo';

export function LogoField({ logo, name }: { logo: LogoDraft; name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Labelled label={t('logo.label')} error={logo.unreadable ? t('logo.unreadable') : undefined}>
      <Row gap="lg">
        <Avatar name={name} logoUrl={logo.uri} size={84} />
        <Row fill wrap gap="xs">
          <Button
            compact
            variant="outline"
            label={t(logo.uri ? 'logo.replace' : 'logo.choose')}
            onPress={logo.pick}
          />
          {logo.uri && (
            <Button
              compact
              variant="text"
              tone="danger"
              label={t('logo.remove')}
              onPress={logo.remove}
            />
          )}
        </Row>
      </Row>
    </Labelled>
  );
}
