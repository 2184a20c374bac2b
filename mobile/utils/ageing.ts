import { voucherStatus, type CustomerHome, type OwnVoucher, type Stay } from '@ospiva/contract';

// What the phone has stored may have been read days ago. These give it as it stands at `now`.

export function agedVoucher(voucher: OwnVoucher, now: Date): OwnVoucher {
  return { ...voucher, status: voucherStatus(voucher, now) };
}

function agedStay(stay: Stay, now: Date): Stay {
  if (now > new Date(stay.endsAt)) return { ...stay, status: 'ended' };
  return now >= new Date(stay.startsAt) ? { ...stay, status: 'active' } : stay;
}

export function agedHome(home: CustomerHome, now: Date): CustomerHome {
  const stays = home.activeStays.concat(home.nextStay ?? []).map((stay) => agedStay(stay, now));
  return {
    ...home,
    activeStays: stays.filter(({ status }) => status === 'active'),
    nextStay: stays.find(({ status }) => status === 'upcoming') ?? null,
    activeVoucher: home.activeVoucher && agedVoucher(home.activeVoucher, now),
  };
}
