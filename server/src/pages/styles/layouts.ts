const publicPages = `
.brand { display: inline-flex; align-items: center; gap: 10px; color: var(--primary); font-size: 1.375rem; font-weight: 700; }
.brand svg { flex: none; width: 40px; height: 40px; }
.links { gap: 0 16px; }
.links a { display: inline-flex; align-items: center; min-height: 44px; font-size: 0.9375rem; }
.links a[aria-current] { color: var(--text); font-weight: 600; text-decoration: none; }

.site { min-height: 100vh; background: var(--surface); }
.site > * { max-width: 44rem; margin: auto; padding: 16px; }
.banner { display: grid; gap: 8px; padding: 32px 24px; border-radius: 24px; color: var(--page); background: radial-gradient(circle at 100% 0, var(--sun) 44px, transparent 45px), var(--primary); }
.banner h1 { font-size: clamp(1.375rem, 6.5vw, 2rem); }
`;

const backOffice = `
.office { min-height: 100vh; background: var(--surface); }
.office > header { display: flex; flex-direction: column; gap: 8px; padding: 12px 16px; border-bottom: 1px solid var(--border); background: var(--page); }
.office > main { width: 100%; max-width: 76rem; padding: clamp(16px, 3vw, 32px); }
.office > footer { gap: 4px; padding: 16px; }
.reading { max-width: 44rem; }
.menu { display: flex; flex-wrap: wrap; gap: 2px; font-size: 0.875rem; }
.menu a { display: flex; align-items: center; min-height: 44px; padding: 0 0.65em; border-radius: 14px; color: var(--text); font-weight: 600; text-decoration: none; }
.menu a:hover { background: var(--primary-tint); }
.menu a[aria-current] { color: var(--page); background: var(--primary); }
@media (min-width: 64rem) and (min-height: 38rem) {
  .office { padding-left: 14rem; }
  .office > :is(header, footer) { position: fixed; bottom: 0; left: 0; width: 14rem; }
  .office > header { top: 0; gap: 24px; padding-top: 28px; border-right: 1px solid var(--border); }
  .menu { flex-direction: column; font-size: 1rem; }
}

.figures { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 10rem), 1fr)); gap: 12px; }
.figures .card { justify-content: space-between; gap: 4px; padding: 16px; }
.figures dt { color: var(--soft); font-size: 0.875rem; }
.figures dd { font-size: clamp(1.125rem, 2.2vw, 1.75rem); font-weight: 700; }
.figures .card:first-child { --soft: var(--page); border: 0; color: var(--page); background: var(--primary); }
.tasks { padding: 0; list-style: none; }
.tasks li + li { border-top: 1px solid var(--border); }
.tasks a { display: flex; align-items: center; gap: 12px; min-height: 48px; padding: 8px 0; color: inherit; text-decoration: none; }
.tasks a:hover { color: var(--primary); }
.tasks a::after { content: ''; flex: none; width: 8px; height: 8px; margin: 0 4px 0 auto; border: solid var(--primary); border-width: 2px 2px 0 0; rotate: 45deg; }
.tasks .badge { flex: none; min-width: 2.25rem; text-align: center; }
.chart { display: grid; grid-auto-columns: 1fr; grid-auto-flow: column; gap: clamp(3px, 0.6vw, 8px); padding-top: 4px; border-top: 1px dashed var(--field-border); }
.chart > div { display: grid; grid-template: 11rem auto / 100%; place-items: end center; color: var(--soft); font-size: clamp(0.625rem, 2.8vw, 0.75rem); white-space: nowrap; }
.chart i { width: 100%; min-height: 3px; border-radius: 6px 6px 2px 2px; background: var(--primary); }
.chart > :last-child i { background: #F2644B; }
.picture { max-width: 100%; height: 8rem; border: 1px solid var(--border); border-radius: 12px; object-fit: contain; }
progress { width: 100%; height: 24px; accent-color: var(--primary); }

.table { width: 100%; border-collapse: collapse; font-size: 0.9375rem; }
.table :is(th, td) { padding: 10px 8px; font-weight: 400; text-align: left; }
.table :is(th, td):first-child { padding-left: 0; }
.table :is(th, td):last-child { padding-right: 0; }
.table thead th { color: var(--soft); font-size: 0.8125rem; font-weight: 600; }
.table tbody tr { border-top: 1px solid var(--border); }
.table tbody th { min-width: 11rem; font-weight: 600; }
.table tbody :is(a, small) { overflow-wrap: anywhere; }
.table .number { font-variant-numeric: tabular-nums; text-align: right; }
.table td.number { white-space: nowrap; }
form:has(:checked) .for-picked { position: sticky; bottom: 16px; box-shadow: 0 8px 24px rgba(22, 33, 62, 0.16); }
.table time { white-space: nowrap; }
.picked { display: flex; align-items: center; }
.picked > :first-child { flex: 0 0 44px; }
@media (min-width: 48.01rem) {
  .table .unlabelled:last-child { max-width: 20rem; padding-left: 24px; text-align: right; }
}
@media (max-width: 48rem) {
  .table, .table tbody, .table tr, .table tbody th { display: block; }
  .table thead, .table td:has(> :empty) { display: none; }
  .table tr { padding: 12px 0; }
  .table tbody tr:first-child { padding-top: 0; border: 0; }
  .table :is(th, td) { padding: 2px 0; }
  .table td { display: flex; justify-content: space-between; gap: 16px; text-align: right; }
  .table td[data-label]::before { content: attr(data-label); flex: none; max-width: 50%; color: var(--soft); text-align: left; white-space: normal; }
  .table td:not([data-label]) { display: block; padding-top: 8px; text-align: left; }
}
`;

export const layoutStyles = publicPages + backOffice;
