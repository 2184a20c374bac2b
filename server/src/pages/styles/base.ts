/** The app's palette and parts, for the browser. */
export const baseStyles = `
:root {
  --primary: #035DF9; --primary-deep: #0243B5; --primary-pale: #BFD7FF; --primary-tint: #EFF6FF;
  --sun: #FFC845; --page: #FFFFFF; --surface: #FDF8F0; --field: #FEFCF8;
  --border: #EDE5D8; --field-border: #9A8F7D; --text: #16213E; --soft: #5F6170;
  color-scheme: only light;
}
.info { --ink: var(--primary-deep); --tint: var(--primary-tint); }
.success { --ink: #147A45; --tint: #EAF8EE; }
.warning { --ink: #A85207; --tint: #FFF6DD; }
.danger { --ink: #C81E1E; --tint: #FEF2F2; }
.neutral { --ink: var(--soft); --tint: #F6F1E8; }

* { box-sizing: border-box; min-width: 0; }
body { margin: 0; color: var(--text); font: 1rem/1.5 'IBM Plex Sans', system-ui, sans-serif; overflow-wrap: break-word; }
h1, h2, h3, p, ul, ol, dl, dd, blockquote, figure { margin: 0; }
h1 { font-size: 1.75rem; line-height: 1.25; }
h2 { font-size: 1.15rem; font-weight: 600; }
h3, strong { font-size: 1em; font-weight: 600; }
a { color: var(--primary); }
a:hover { color: var(--primary-deep); }
:focus-visible { outline: 3px solid var(--primary); outline-offset: 2px; }
address { font-style: normal; }
small, .soft { color: var(--soft); }
small { display: block; font-size: 0.875rem; font-weight: 400; }
blockquote { padding: 8px 16px; border-left: 4px solid var(--sun); border-radius: 0 12px 12px 0; background: var(--surface); }
blockquote, .typed { white-space: pre-line; overflow-wrap: anywhere; }
.points { display: grid; gap: 8px; padding-left: 20px; }
.points ::marker { color: var(--primary); font-weight: 600; }

.stack, .card, form { display: flex; flex-direction: column; gap: 16px; }
.row { display: flex; flex-flow: row wrap; align-items: center; gap: 8px 12px; }
:is(.row, .columns):empty { display: none; }
.spread { justify-content: space-between; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 22rem), 1fr)); gap: 16px; }
.card { padding: clamp(16px, 3vw, 24px); border: 1px solid var(--border); border-radius: 18px; background: var(--page); box-shadow: 0 2px 8px rgba(122, 70, 48, 0.06); }
.notice { padding: 12px 16px; border: 1px solid; border-radius: 12px; color: var(--ink); background: var(--tint); }
.notice a { color: inherit; font-weight: 600; }
.badge { display: inline-block; padding: 2px 8px; border-radius: 8px; color: var(--ink); background: var(--tint); font-size: 0.8125rem; font-weight: 600; white-space: nowrap; }
.facts dd + dt { margin-top: 8px; }
@media (min-width: 30rem) {
  .facts { display: grid; grid-template-columns: fit-content(40%) 1fr; align-items: baseline; column-gap: 16px; }
}
.facts dt { color: var(--soft); }

.button { display: inline-flex; align-items: center; justify-content: center; width: fit-content; min-height: 44px; padding: 8px 18px; border: 1px solid; border-radius: 14px; color: var(--primary); background: var(--page); font: inherit; font-weight: 600; line-height: 1.25; text-align: center; text-decoration: none; cursor: pointer; }
.button:hover { background: var(--primary-tint); }
.button:active { opacity: 0.7; }
.button.solid, .button.ticket { border: 0; color: var(--page); background: var(--primary); }
.button.ticket { position: relative; min-height: 48px; padding-right: 62px; background: linear-gradient(to left, var(--sun) 44px, var(--primary) 0); mask: radial-gradient(5px at right 44px top 5px, transparent 98%, black) 0 -5px; }
.button.ticket::after { content: ''; position: absolute; right: 19px; width: 10px; height: 10px; border: solid var(--text); border-width: 2px 2px 0 0; rotate: 45deg; }
.button.ticket:focus-visible { mask: none; }
.button.solid:hover, .button.ticket:hover { filter: brightness(0.92); }
.button.danger { color: var(--ink); }
.button.danger:hover { background: var(--tint); }
.button.destructive { border: 0; color: var(--page); background: #C81E1E; }
.chips { gap: 8px; }
.chips a { display: inline-flex; align-items: center; min-height: 44px; padding: 0 14px; border: 1px solid var(--border); border-radius: 999px; color: var(--text); background: var(--page); font-size: 0.9375rem; text-decoration: none; }
.chips a[aria-current] { border-color: var(--text); color: var(--page); background: var(--text); }

.field { display: flex; flex-direction: column; gap: 4px; }
.field label { font-size: 0.9375rem; font-weight: 600; }
.field :is(input, textarea, select) { width: 100%; min-height: 44px; padding: 9px 12px; border: 1px solid var(--field-border); border-radius: 12px; color: inherit; background: var(--field); font: inherit; }
.field [readonly] { border-color: var(--border); color: var(--soft); }
.field [aria-invalid='true'] { border: 2px solid #C81E1E; }
.field .danger { color: var(--ink); font-weight: 600; }
.fields { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 11rem), 1fr)); gap: 16px; }
.search { flex-flow: row nowrap; align-items: end; gap: 8px; max-width: 36rem; }
.search .field { flex: 1; }
.check { display: flex; align-items: center; gap: 10px; min-width: 44px; min-height: 44px; cursor: pointer; }
.check input { flex: none; width: 22px; height: 22px; margin: 0; accent-color: var(--primary); }
.action[open] { flex-basis: 100%; }
.action > summary::-webkit-details-marker { display: none; }
.action > form { max-width: 34rem; margin-top: 8px; padding: 16px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); text-align: left; }
.unseen { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); white-space: nowrap; }
`;
