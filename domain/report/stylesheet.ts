import { html } from './html';

/**
 * Greyscale, and without CSS backgrounds, which a WebView may omit in print. The `@page` margin
 * equals `PDF_MARGINS` in services/files.ts.
 */
export const STYLESHEET = html`
  <style>
    @page {
      margin: 36pt;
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
    h1,
    .diary h2 {
      font-size: 20px;
      line-height: 26px;
    }
    h2 {
      margin: 14px 0 3px;
      font-size: 13px;
      line-height: 16px;
    }
    h2 .caption {
      float: right;
      line-height: inherit;
    }
    header {
      display: flex;
      align-items: flex-end;
      justify-content: space-between;
    }
    footer {
      margin-top: 7px;
      padding-top: 5px;
      border-top: 1px solid #000;
    }
    b {
      color: #000;
    }
    .caption,
    thead th,
    .fraction {
      color: #444;
      font-size: 10px;
      font-weight: normal;
      line-height: 13px;
    }
    .muted,
    .muted th,
    .day.muted h3 {
      color: #555;
      font-weight: normal;
    }
    .name-field {
      width: 36%;
      border-bottom: 1px solid #888;
    }

    .metrics {
      display: flex;
      margin-top: 9px;
      padding: 6px 0;
      border: 1px solid #000;
      border-radius: 6px;
    }
    .metrics div {
      flex: 1;
      padding-left: 12px;
    }
    .metrics div + div {
      border-left: 1px solid #ccc;
    }
    .value {
      font-size: 20px;
      font-weight: bold;
      line-height: 24px;
    }

    svg {
      display: block;
      width: 100%;
      font-size: 10px;
    }
    .axis {
      stroke: #000;
      stroke-width: 0.6;
    }
    .grid-line {
      stroke: #bbb;
      stroke-width: 0.4;
    }
    .unlogged {
      fill: #e2e2e2;
    }

    table {
      width: 100%;
      border-collapse: collapse;
    }
    th,
    td {
      padding: 1px 0;
      border-bottom: 1px solid #ddd;
      line-height: 13px;
      text-align: right;
      vertical-align: baseline;
    }
    thead th {
      border-color: #000;
    }
    th:first-child {
      text-align: left;
    }
    .findings .label {
      width: 26%;
    }
    .dates {
      width: 59%;
      padding-left: 18px;
      text-align: left;
    }
    .foods {
      margin-bottom: 4px;
      table-layout: fixed;
    }
    .foods th {
      font-weight: normal;
    }
    .foods .label {
      width: 17%;
    }
    .foods thead th:nth-child(5) {
      width: 17%;
    }
    .fraction {
      display: inline-block;
      width: 30px;
      line-height: 1;
    }
    .difference,
    .warning {
      font-weight: bold;
    }

    .diary {
      break-before: page;
    }
    .diary h2 {
      margin-top: 0;
    }
    .diary .caption {
      margin-bottom: 8px;
    }
    .day {
      display: flex;
      padding: 4px 0;
      border-top: 1px solid #ccc;
      line-height: 15px;
      break-inside: avoid;
    }
    .day h3 {
      width: 110px;
      padding-right: 8px;
      font-size: inherit;
    }
    .entry {
      display: flex;
    }
    .time {
      width: 68px;
    }
    .type {
      width: 130px;
    }
    .content {
      flex: 1;
      min-width: 0;
    }
    .note {
      font-style: italic;
      overflow-wrap: break-word;
      white-space: pre-wrap;
    }
  </style>
`;
