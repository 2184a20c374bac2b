import sharp from 'sharp';

const SHOWN_IN_DOCS = [
  'guest-home',
  'guest-voucher',
  'guest-directory',
  'guest-merchant',
  'host-home',
  'host-welcome',
  'host-review',
  'host-agreements',
  'host-agreement',
  'host-invite',
  'host-profile',
  'merchant-home',
  'merchant-registered',
  'merchant-commission',
  'merchant-month',
];

for (const name of SHOWN_IN_DOCS) {
  void sharp(`test-results/screens/demo-en-390/${name}.png`)
    .extend({ top: 2, right: 2, bottom: 2, left: 2, background: 'lightgray' })
    .png({ palette: true })
    .toFile(`docs/screenshots/${name}.png`);
}
