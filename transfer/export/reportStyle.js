// The printed report's look. It uses the system's font, since the page may load nothing.
export const REPORT_STYLE = `
  @page { margin: 40pt; }
  body { margin: 0; color: #1a1a1a; font: 10pt/1.35 system-ui, sans-serif; }
  h1, h2 { color: #27592d; overflow-wrap: anywhere; break-after: avoid; }
  h1 { margin: 0; font-size: 20pt; }
  h2 { margin: 20pt 0 4pt; font-size: 13pt; }
  p { margin: 2pt 0 0; color: #555; }
  table { width: 100%; border-spacing: 0; table-layout: fixed; }
  tr { break-inside: avoid; }
  th, td { padding: 3pt 5pt; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
  td { white-space: pre-wrap; }
  .headers th { border-bottom: 1.5pt solid #27592d; color: #27592d; }
  .subtotal th { padding-bottom: 6pt; border-bottom: 0.5pt solid #bbb; }
  .total th { border-top: 1pt solid #27592d; color: #27592d; }
  tr > :nth-child(3), .summary tr > :nth-child(2) { text-align: right; }
  .bills th:nth-child(1) { width: 21%; }
  .bills th:nth-child(2) { width: 20%; }
  .bills th:nth-child(3) { width: 21%; }
  .bills tr > :nth-child(4) { padding-left: 14pt; }
`;
