import which from 'which';

export function chromiumOptions(): { executablePath: string; args: string[] } {
  const executablePath = [process.env.CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome']
    .map((name) => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error('Put chromium on PATH, or set CHROMIUM to its path.');
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
