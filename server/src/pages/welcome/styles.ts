const parts = `
.steps { display: grid; gap: 0.75em; padding: 0; list-style: none; counter-reset: step; }
.steps li { display: flex; align-items: baseline; gap: 0.7em; }
.steps li::before { content: counter(step); counter-increment: step; flex: none; width: 1.8em; border-radius: 50%; background: var(--sun); font-weight: 700; line-height: 1.8; text-align: center; }
.partners { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 19rem), 1fr)); gap: 12px; padding: 0; }
.partner { display: flex; border-radius: 14px; overflow: hidden; }
.partner > b { flex: none; display: grid; place-items: center; width: 76px; background: var(--sun); font-size: 1.25rem; }
.partner.closed > b { background: var(--border); }
.partner > div { flex: 1; padding: 12px; border: 1px solid var(--border); border-left: 3px dotted var(--sun); border-radius: 0 14px 14px 0; background: var(--page); }
.partner.closed > div { border-color: var(--border); }
`;

export const guestPageStyles = `${parts}
:is(.partner, .host) div img { float: right; width: 48px; height: 48px; margin-left: 8px; border-radius: 10px; object-fit: contain; }
.cover { width: 100%; aspect-ratio: 2; border-radius: 12px; object-fit: cover; }
.partner .conditions { margin-top: 4px; color: var(--text); }
.partner .badge { margin-top: 6px; white-space: normal; }
`;

export const roomSheetStyles = `${parts}
@page { size: A4; margin: 14mm; }
nav, .sheet { max-width: 182mm; margin: auto; padding: 16px; }
nav { border-bottom: 1px solid var(--border); }
.sheet { display: flex; flex-direction: column; justify-content: space-between; gap: 6mm; print-color-adjust: exact; -webkit-print-color-adjust: exact; }
.sheet header { text-align: center; }
.sheet header p { color: var(--primary); font-size: 15pt; font-weight: 600; }
.sheet h1 { font-size: 34pt; }
.sheet h1.long { font-size: 19pt; }
.qr { align-self: center; width: 70mm; border: 2.5mm solid var(--sun); border-radius: 8mm; }
.languages { display: grid; grid-template-columns: repeat(auto-fit, minmax(52mm, 1fr)); gap: 6mm; font-size: 10pt; line-height: 1.35; }
.languages h2 { margin-bottom: 3mm; color: var(--primary); font-size: 13pt; }
.partner > div { padding: 8px 12px; }
.partner img { display: none; }
.partner :is(strong, small) { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
footer small { font-size: 9pt; }
@media print {
  nav.row { display: none; }
  .sheet { min-height: 250mm; padding: 0; }
}
`;
