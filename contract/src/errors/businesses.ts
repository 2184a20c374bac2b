import type { ErrorTable } from './table';

export const businessErrors = {
  logo_missing: [400, 'Send the image in the multipart field "logo"'],
  logo_too_large: [413, 'The logo can be at most {{limit}} MB'],
  logo_too_many_pixels: [413, 'The logo can be at most {{limit}} megapixels'],
  logo_not_an_image: [415, 'The logo must be a JPEG, PNG or WebP image'],
} as const satisfies ErrorTable;
