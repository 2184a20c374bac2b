import { expect, test } from './support/fixtures';
import { SET_UPS, tourist } from './support/tour';
import { updateSettings } from '../../server/src/features/settings/service';
import { backOffice, threeMonths } from '../support/commission';

for (const [setUp, { words: t }] of Object.entries(SET_UPS)) {
  test(`a merchant's commission and billing details: ${setUp}`, async ({ server, phoneOf }) => {
    const office = backOffice(server);
    const { shop, voucher } = await threeMonths(server);
    const howToPay = 'IBAN IT00 X000 0000 0000 0000 0000 000';
    await updateSettings(office.context(), { howToPay, taxNote: 'plus VAT' });
    await office.reverse(await office.pay(shop, '100'), { note: 'Typed 100 for 10' });
    await office.pay(shop, '10');
    await office.credit(voucher);

    const phone = await tourist(phoneOf, 'commission', setUp)(shop);
    const stopAt = async (name, words) => {
      await phone
        .text(words)
        .first()
        .evaluate((text) => text.scrollIntoView());
      await phone.stop(name, words);
    };
    const owed = new RegExp(t.commission.owed);
    await phone.stop('home', t.commission.brought, t.billing.prompt);
    await expect(phone.control(owed)).toContainText(/10.45.*1.20/);
    await phone.tap(owed);
    await phone.stop('balance', /10.45/);
    await stopAt('months', t.commission.months);
    await stopAt('how-to-pay', t.commission.howToPay);
    await stopAt('entries', t.commission.entries);
    await phone.see(howToPay, 'Sale refunded', t.commission.reversed);

    await phone.tap(new RegExp(t.commission.status.partPaid));
    await phone.stop('month', /9.25/, 'Casa Lucia');
    await stopAt('month-sales', t.commission.vouchers);
    await phone.see(/: Sale refunded/);
    await phone.back();
    await office.pay(shop, '15');
    await phone.back();
    await phone.stop('in-credit', t.commission.inCredit, /4.55/);

    await phone.tap(new RegExp(t.billing.prompt));
    await phone.stop('billing', t.billing.legalName);
    await phone.tap(new RegExp(`^${t.billing.country}`));
    await phone.stop('country', /^Ital/);
    await phone.tap(/^Ital/, 'radio');
    await phone.fill(t.billing.legalName, 'Ponte S.r.l.');
    await phone.fill(t.billing.taxNumber, '12345670018');
    await phone.fill(t.billing.postcode, '05018');
    await phone.tap(t.common.save);
    await expect(phone.page.getByRole('alert')).toBeInViewport();
    await phone.stop('wrong-tax-number');
  });
}
