import { html } from './html';

// Web views print no background colors unless asked, and paginate block and table layout more
// reliably than flex or grid. Nothing depends on color, for a monochrome printer.
export const REPORT_STYLES = html`<style>
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  body {
    color: #12201f;
    font:
      10pt/1.38 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  .figure-value {
    font-family: Georgia, 'Noto Serif', serif;
    font-weight: normal;
  }
  h1 {
    font-size: 23pt;
    line-height: 1.15;
    margin-bottom: 3pt;
  }
  h2 {
    margin: 16pt 0 7pt;
    padding-bottom: 3pt;
    border-bottom: 1pt solid #0b6660;
    font-size: 14pt;
  }
  h3 {
    margin: 8pt 0 4pt;
    font-size: 11pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    text-align: left;
    vertical-align: top;
  }
  tr,
  .unbroken {
    break-inside: avoid;
  }
  .user-text {
    display: block;
    white-space: pre-wrap;
  }
  .secondary {
    color: #556563;
    font-size: 9pt;
    font-weight: normal;
  }
  .name-line {
    width: 34%;
    border-bottom: 0.75pt solid #7f8f8c;
    vertical-align: bottom;
  }
  .summary {
    margin-top: 11pt;
    padding: 3pt 12pt;
    border-radius: 8pt;
    background: #eef5f3;
  }
  .summary th,
  .summary td {
    padding: 6pt 0;
  }
  .summary th {
    width: 84pt;
    color: #0b6660;
  }
  .summary tr + tr {
    border-top: 0.75pt solid #cfdeda;
  }
  .summary-item + .summary-item {
    margin-top: 3pt;
  }
  .numbered {
    position: relative;
    padding-left: 18pt;
  }
  .number {
    position: absolute;
    left: 0;
    font-weight: bold;
  }
  .question {
    padding-top: 7pt;
  }
  .answer-line {
    height: 19pt;
    border-bottom: 0.5pt solid #b9c4c1;
  }
  .photos {
    table-layout: fixed;
  }
  .photos td {
    padding: 0 4pt 3pt 0;
  }
  .photos td + td {
    padding: 0 0 3pt 4pt;
  }
  .photos img {
    display: block;
    max-width: 100%;
    max-height: 180pt;
    margin-bottom: 3pt;
  }
  .lesion-photos {
    padding-top: 7pt;
  }
  .lesion-photos img {
    max-height: 210pt;
  }
  .missing-photo {
    margin-bottom: 3pt;
    padding: 36pt 8pt;
    border: 0.75pt dashed #7f8f8c;
    text-align: center;
  }
  .ruled {
    margin: 3pt 0 5pt;
  }
  .ruled th,
  .ruled td {
    padding: 3pt 10pt 3pt 0;
    border-bottom: 0.5pt solid #d5dcda;
  }
  .ruled .fitted,
  .ruled .amount {
    width: 1%;
    white-space: nowrap;
  }
  .ruled .amount {
    padding: 3pt 0 3pt 14pt;
    text-align: right;
  }
  .history {
    margin: 0;
  }
  .history td:first-child,
  .history th {
    width: 92pt;
  }
  .figure-value {
    font-size: 17pt;
  }
  .notice {
    padding: 6pt 9pt;
    border: 1pt solid #7a4b00;
    border-radius: 5pt;
    background: #fcefd4;
    font-weight: bold;
  }
</style>`;
