/** Checks EXPO_PUBLIC_API_URL. A release must never send its tokens in the clear. */
export function readApiUrl(setting: string | undefined, isRelease: boolean): string {
  const url = (setting ?? '').trim().replace(/\/+$/, '');
  if (!(isRelease ? /^https:\/\/\S+$/i : /^https?:\/\/\S+$/i).test(url)) {
    const kind = isRelease ? 'HTTPS address in a release build' : 'address';
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's ${kind}, not "${url}". Set it in mobile/.env.local.`,
    );
  }
  return url;
}
