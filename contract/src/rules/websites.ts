import { failure, type Result } from '../errors';

const LABEL = '[\\p{L}\\p{N}-]+';
const WEB_ADDRESS = new RegExp(
  `^(?:(https?):/{1,2} ?)?((?:${LABEL}\\.)+\\p{L}${LABEL})\\.?(:\\d{1,5})?([/?#][^\\s<>"\\\\]*)?$`,
  'iu',
);

/** Reads a website as people type it (`www.Example.it/menu`) into an http or https address. */
export function readWebsite(text: string): Result<string> {
  const [, scheme = 'https', host, port = '', path = ''] = WEB_ADDRESS.exec(text) ?? [];
  if (!host) return failure('invalid_website');
  return { value: `${scheme}://${host}`.toLowerCase() + port + path };
}
