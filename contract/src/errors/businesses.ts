import type { ErrorTable } from './table';

export const businessErrors = {
  reopening_in_past: [422, 'Choose a reopening day that has not passed'],

  logo_missing: [400, 'Send the image in the multipart field "logo"'],
  logo_too_large: [413, 'The logo can be at most {{limit}} MB'],
  logo_too_many_pixels: [413, 'The logo can be at most {{limit}} megapixels'],
  logo_not_an_image: [415, 'The logo must be a JPEG, PNG or WebP image'],
  cover_missing: [400, 'Send the image in the multipart field "cover"'],
  cover_too_large: [413, 'The cover photo can be at most {{limit}} MB'],
  cover_too_many_pixels: [413, 'The cover photo can be at most {{limit}} megapixels'],
  cover_not_an_image: [415, 'The cover photo must be a JPEG, PNG or WebP image'],
  picture_side_too_long: [413, 'A picture can be at most {{limit, number}} pixels a side'],
  picture_too_complex: [
    413,
    'A picture saved this way can be at most {{limit}} megapixels. Save it as a plain JPEG or PNG.',
  ],
  too_many_uploads: [429, 'The limit is {{limit}} uploads at a time. Try again in a moment.'],
} as const satisfies ErrorTable;
