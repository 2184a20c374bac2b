import type { StaffMember } from '@ospiva/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StaffCard } from '@/components/staff/staff-card';
import { StaffRights } from '@/components/staff/staff-rights';
import { Button, Footer, LoadedBody, Message, Screen, SectionTitle } from '@/components/ui';
import type { EveryoneRoutes, ScreenProps } from '@/navigation/routes';
import { useStaff } from '@/store/staff';

function Section({ title, members }: { title: string; members: StaffMember[] }): ReactNode {
  return (
    <>
      {members.length > 0 && <SectionTitle>{title}</SectionTitle>}
      {members.map((member) => (
        <StaffCard key={member.id} member={member} />
      ))}
    </>
  );
}

export function StaffScreen({ navigation }: ScreenProps<EveryoneRoutes, 'Staff'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('staff.title')}>
      <LoadedBody query={useStaff()}>
        {({ items }) =>
          items.length === 0 ? (
            <>
              <Message icon="staff" title={t('staff.empty')} detail={t('staff.emptyDetail')} />
              <StaffRights />
            </>
          ) : (
            <>
              <Section
                title={t('staff.invited')}
                members={items.filter(({ status }) => status !== 'joined')}
              />
              <Section
                title={t('staff.joined')}
                members={items.filter(({ status }) => status === 'joined')}
              />
            </>
          )
        }
      </LoadedBody>
      <Footer>
        <Button
          icon="add"
          label={t('staff.invite')}
          onPress={() => navigation.navigate('InviteStaff')}
        />
      </Footer>
    </Screen>
  );
}
