import { pipeline } from 'node:stream/promises';

import { fields, statementForm } from '@ospiva/contract';

import { OfficeLayout } from './layout';
import type { OfficePage } from './visit';
import { listBalances } from '../../features/balances/service';
import { listMonthsSoFar } from '../../features/overview/service';
import { statementCsv } from '../../features/statements/service';
import { readForm } from '../../read-form';
import { Card } from '../parts/card';
import { Checkbox, Field, Form } from '../parts/form';

export const statementsPage: OfficePage = {
  path: '/office/statements',
  async view(visit) {
    const { t, format, language, request, thisMonth } = visit;
    const merchantId = fields.id.safeParse(request.query.merchant).data;
    const [merchant] = merchantId ? await listBalances(visit, { merchantId }) : [];
    const months = await listMonthsSoFar(visit, thisMonth);
    const options = months.map((month): [string, string] => [month, format.monthTitle(month)]);
    const [, lastMonth = thisMonth] = months;

    return (
      <OfficeLayout section="statements">
        <div className="reading">
          <Card title={merchant?.name ?? t('office.statement.everyone')}>
            <p>{t('office.statement.lead')}</p>
            <Form
              name="download"
              hidden={{ merchantId: merchant?.merchantId ?? '' }}
              look="ticket"
              submit={t('office.statement.download')}
            >
              <div className="fields">
                <Field
                  name="month"
                  label={t('office.month')}
                  options={options}
                  initial={lastMonth}
                />
                <Field
                  name="through"
                  label={t('office.statement.through')}
                  options={[['', t('office.statement.oneMonth')], ...options]}
                />
              </div>
              <div>
                <Checkbox name="vouchers" label={t('office.statement.vouchers')} />
                <Checkbox
                  name="semicolons"
                  label={t('office.statement.semicolons')}
                  initial={language === 'it'}
                />
              </div>
            </Form>
          </Card>
        </div>
      </OfficeLayout>
    );
  },
  forms: {
    async download(visit) {
      const form = readForm(statementForm, visit.request.body);
      const csv = await statementCsv(visit, form);
      const name = ['ospiva', form.vouchers ? 'vouchers' : 'statement', form.month, form.through];
      await pipeline(csv, visit.response.attachment(`${name.filter(Boolean).join('_')}.csv`));
    },
  },
};
