import { html } from './html';

/**
 * Greyscale, and without CSS backgrounds, which a WebView may omit in print. The `@page` margin
 * equals `PDF_MARGINS` in services/files.ts, and `@supports` hides it from iOS, which could apply
 * both. diaryPages.ts depends on the sizes from `.diary` on.
 */
export const STYLESHEET = html`
  <style>
    @supports not (-webkit-touch-callout: none) {
      @page {
        margin: 36pt;
      }
    }
    * {
      box-sizing: border-box;
      margin: 0;
    }
    body {
      color: #000;
      font:
        11px/14px -apple-system,
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
      -webkit-text-size-adjust: none;
    }
    h1 {
      font-size: 20px;
      line-height: 26px;
    }
    h2 {
      display: flex;
      align-items: baseline;
      justify-content: space-between;
      margin: 12px 0 3px;
      font-size: 13px;
      line-height: 16px;
    }
    h3 {
      font-size: inherit;
    }
    header {
      display: flex;
      align-items: flex-end;
      justify-content: space-between;
    }
    .caption,
    thead th {
      color: #444;
      font-size: 10px;
      font-weight: normal;
      line-height: 13px;
    }
    .muted {
      color: #555;
    }
    .emphasis {
      font-weight: bold;
    }
    .name-field {
      margin-bottom: 3px;
      border-bottom: 1px solid #888;
    }

    .figures,
    .notice {
      margin-top: 8px;
      padding: 5px 0;
      border: 1px solid #000;
      border-radius: 6px;
    }
    .notice {
      padding: 10px;
    }
    .figures {
      display: flex;
    }
    .figures div {
      flex: auto;
      padding: 0 9px;
    }
    .figures div + div {
      border-left: 1px solid #ccc;
    }
    .value {
      font-size: 18px;
      font-weight: bold;
      line-height: 22px;
      white-space: nowrap;
    }

    svg {
      display: block;
      width: 100%;
    }
    .axis,
    .bar {
      stroke: #000;
      stroke-width: 0.5;
    }
    .grid-line {
      stroke: #bbb;
      stroke-width: 0.4;
    }
    .cross {
      stroke: #000;
      stroke-width: 1.2;
    }
    .marker {
      stroke: #000;
      stroke-width: 0.8;
      stroke-dasharray: 3 2;
    }
    .normal {
      fill: #fff;
    }
    .loose,
    .strip-factor,
    .strip-medicine {
      fill: #888;
    }
    .strip-symptom {
      fill: #333;
    }

    table {
      width: 100%;
      border-collapse: collapse;
    }
    table + p,
    .detail > p {
      margin-top: 3px;
    }
    th,
    td {
      padding: 0 0 0 8px;
      border-bottom: 1px solid #ddd;
      font-weight: normal;
      line-height: 13px;
      text-align: right;
      vertical-align: baseline;
    }
    thead th {
      border-color: #000;
    }
    th:first-child {
      padding-left: 0;
      text-align: left;
    }
    .ruled tr:first-child {
      border-top: 1px solid #000;
    }
    .weeks {
      table-layout: fixed;
    }
    .weeks th:first-child {
      width: 23%;
    }
    .weeks thead th {
      white-space: nowrap;
    }
    .weeks th:nth-child(3),
    .weeks th:nth-child(4) {
      width: 14%;
    }
    .medicines th {
      width: 50%;
    }
    .medicines td:last-child {
      width: 35%;
    }
    .symptoms th {
      width: 23%;
    }
    .symptoms td:nth-child(2) {
      width: 9%;
    }
    .symptoms td:nth-child(3) {
      padding-left: 18px;
      text-align: left;
    }
    .fraction {
      display: inline-block;
      width: 30px;
    }

    .detail,
    .item {
      break-inside: avoid;
    }
    .detail {
      padding-top: 2px;
      overflow-wrap: break-word;
    }
    .detail th,
    .detail td {
      padding-top: 1px;
      padding-bottom: 1px;
    }
    .item {
      margin-top: 5px;
    }

    .diary {
      break-before: page;
    }
    .diary h2 {
      margin-top: 0;
    }
    .diary > p {
      margin-bottom: 6px;
    }
    .day {
      display: flex;
      padding: 3px 0;
      border-top: 1px solid #ccc;
    }
    .day h3 {
      width: 104px;
      padding-right: 8px;
    }
    .row {
      display: flex;
    }
    .row-label {
      width: 64px;
      color: #444;
    }
    .row-title {
      width: 121px;
    }
    .rows,
    .row-text {
      flex: 1;
      min-width: 0;
    }
    .row-text {
      overflow-wrap: break-word;
    }
    .note {
      font-style: italic;
      white-space: pre-wrap;
    }
  </style>
`;
