import {
  formatDay,
  formatDayRange,
  formatFigure,
  formatMoney,
  rangeOf,
  unitWithProperty,
  type Invoice,
} from '@landlord-tenant/domain';
import { PALETTES } from '../config/theme';

const paper = PALETTES.light;

// The margin is the body's, since iOS ignores that of `@page`. The system's fonts cover every script.
const STYLE = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; padding: 8%; font: 14px/1.5 system-ui, sans-serif; color: ${paper.ink}; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 16px; border-bottom: 4px solid ${paper.brand}; }
  h1 { margin: 0; font-size: 30px; }
  h2, th { margin: 0; font-size: 12px; font-weight: normal; color: ${paper.muted}; }
  p { margin: 0; }
  main { display: grid; grid-template-columns: 1fr 1fr; gap: 20px 32px; margin: 28px 0; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 10px 12px; border-bottom: 1px solid ${paper.line}; text-align: left; }
  th + th, td + td { text-align: right; white-space: nowrap; }
  header div { text-align: right; }
  tfoot td { border: 0; font-size: 18px; font-weight: bold; color: ${paper.link}; background: ${paper['link-tint']}; }
`;

/** Keeps a user's words from being read as markup, or turning the direction of their neighbours. */
function asText(words: string): string {
  return `<bdi>${words.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`)}</bdi>`;
}

function fact(heading: string, value: string, detail?: string | null): string {
  const more = detail ? `<p>${asText(detail)}</p>` : '';
  return `<section><h2>${heading}</h2><p><strong>${asText(value)}</strong></p>${more}</section>`;
}

function row(tag: 'th' | 'td', ...cells: string[]): string {
  return `<tr>${cells.map((cell) => `<${tag}>${asText(cell)}</${tag}>`).join('')}</tr>`;
}

/** The page that becomes an invoice's PDF. */
export function invoiceHtml(invoice: Invoice): string {
  const { number, currency, issued_on, replaces_number } = invoice;
  const lines = invoice.lines.map(({ label, qty, rate, total }) =>
    row('td', label, formatFigure(qty), formatMoney(rate, currency), formatMoney(total, currency))
  );
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${encodeURIComponent(number)}</title>
  <style>${STYLE}</style>
</head>
<body>
  <header>
    <h1>Rent invoice</h1>
    <div>
      <p><strong>${asText(number)}</strong></p>
      <p>${issued_on ? `Issued ${formatDay(issued_on)}` : 'Draft'}</p>
      ${replaces_number ? `<p>Replaces ${asText(replaces_number)}</p>` : ''}
    </div>
  </header>
  <main>
    ${fact('Landlord', invoice.landlord_name)}
    ${fact('Tenant', invoice.tenant_name)}
    ${fact('Unit', unitWithProperty(invoice), invoice.property_address)}
    ${fact('Period', formatDayRange(rangeOf(invoice)))}
  </main>
  <table>
    <thead>${row('th', 'Item', 'Quantity', 'Rate', 'Amount')}</thead>
    <tbody>${lines.join('')}</tbody>
    <tfoot>${row('td', `Total (${currency})`, '', '', formatMoney(invoice.total, currency))}</tfoot>
  </table>
</body>
</html>`;
}
