import type { Language } from '@ospiva/contract';
import escapeHtml from 'escape-html';

import type { Mail } from './mailer';

const BLOCK_STYLES = {
  heading: 'font-size:20px;font-weight:600',
  paragraph: 'font-size:15px',
  code: 'font-size:32px;font-weight:700;letter-spacing:6px;text-align:center;padding:16px;background:#EFF6FF;border-radius:12px',
  quote: 'font-size:15px;padding:12px 16px;border-left:4px solid #035DF9;background:#F9FAFB',
  note: 'font-size:13px;color:#6B7280',
};

export type Block = [kind: keyof typeof BLOCK_STYLES, text: string];

interface Content {
  subject: string;
  blocks: Block[];
}

/** Lays an email out as text and as HTML. Every block is plain text, whoever wrote it. */
export function renderEmail(to: string, language: Language, { subject, blocks }: Content): Mail {
  const paragraphs = blocks.map(
    ([kind, text]) =>
      `<p style="margin:0 0 16px;${BLOCK_STYLES[kind]}">${escapeHtml(text).replaceAll('\n', '<br>')}</p>`,
  );
  const html = `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:24px;font-family:'IBM Plex Sans',Arial,sans-serif;line-height:1.5;color:#111827">
<div style="max-width:480px;margin:auto">
<p style="margin:0 0 24px;font-size:22px;font-weight:700;color:#035DF9">Ospiva</p>
${paragraphs.join('\n')}
</div>
</body>
</html>`;
  const text = blocks
    .map(([kind, words]) => (kind === 'quote' ? words.replace(/^/gm, '> ') : words))
    .join('\n\n');
  return { to, subject, text, html };
}
