import type { Schemas } from '@/api/types';
import { listPaymentDetails } from '@/components/money/PaymentDetails';
import { palettes } from '@/theme/tokens';
import { html } from '@/utils/markup';
import { formatMoney } from '@/utils/money';

export function buildReceiptHtml(payment: Schemas['PaymentView'], brandColor: string): string {
  const { text, muted, border } = palettes.light;
  const rows = listPaymentDetails(payment).map(
    ({ label, value }) =>
      html`<tr>
        <th>${label}</th>
        <td dir="auto">${value}</td>
      </tr>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <style>
          body {
            color: ${text};
            font: 14px sans-serif;
            margin: 48px;
          }
          h1 {
            border-bottom: 4px solid ${brandColor};
            padding-bottom: 16px;
          }
          table {
            border-collapse: collapse;
            width: 100%;
          }
          th,
          td {
            border-bottom: 1px solid ${border};
            padding: 12px 0;
          }
          th {
            color: ${muted};
            font-weight: normal;
            text-align: left;
          }
          td {
            text-align: right;
          }
          tfoot td {
            font-size: 20px;
            font-weight: bold;
          }
        </style>
      </head>
      <body>
        <h1>${payment.institutionName}</h1>
        <h2>${payment.refundedAt ? 'Receipt (refunded)' : 'Receipt'}</h2>
        <table>
          <tbody>
            ${rows}
          </tbody>
          <tfoot>
            <tr>
              <th>Total</th>
              <td>${formatMoney(payment.amount, payment.currency)}</td>
            </tr>
          </tfoot>
        </table>
      </body>
    </html>`.source;
}
