import type { Language } from '@ospiva/contract';

import { PRIVACY_TEXTS } from './texts';

export function privacyPage(language: Language): string {
  const { title, sections } = PRIVACY_TEXTS[language === 'it' ? 'it' : 'en'];
  const body = sections.map(
    ([heading, ...points]) =>
      `<h2>${heading}</h2><ul>${points.map((point) => `<li>${point}</li>`).join('')}</ul>`,
  );
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Ospiva</title>
<style>
body { max-width: 40rem; margin: auto; padding: 1.5rem; color: #111827; font: 1rem/1.55 'IBM Plex Sans', system-ui, sans-serif; }
h1 span { color: #035DF9; }
h2 { margin-top: 2rem; font-size: 1.15rem; }
ul { padding-left: 1.2rem; }
li { margin-bottom: 0.6rem; }
</style>
</head>
<body><main><h1><span>Ospiva</span> ${title}</h1>${body.join('\n')}</main></body>
</html>`;
}
