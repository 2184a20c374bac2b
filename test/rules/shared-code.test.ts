import { readCode, sharedCode } from '@ospiva/contract';
import { expect, test } from 'vitest';

import { de, en, it } from '../../mobile/i18n/catalogues';

test.each(Object.entries({ en, it, de }))(
  "check-in finds the code in a guest's message in %s",
  (_language, { myQr }) => {
    const message = myQr.message
      .replace('{{name}}', 'Marta-Greta')
      .replace('{{code}}', sharedCode('AB3DEF7H9K'));
    const asPasted = [
      message,
      message.replaceAll('\n', ''),
      message.toUpperCase(),
      `[12/08/27, 10:02] +39 33312 34567: ${message}`,
    ];
    for (const text of asPasted)
      expect(readCode(text, 'customer')).toEqual({ value: 'AB3DEF7H9K' });
    expect(readCode(message, 'voucher').error.code).toBe('expected_voucher_code');
  },
);
