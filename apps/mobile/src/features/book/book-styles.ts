import { sideMarginRatio } from '@penpal/contract';

/** A5, in CSS pixels. */
export const pageSize = { width: 560, height: 792 };
export const sideMargin = pageSize.width * sideMarginRatio;
export const fontSize = 14;
export const lineHeight = 23;

export interface BookFontUrls {
  letter: string;
  letterItalic: string;
  heading: string;
  postmark: string;
}

export function createBookCss(fontUrls: BookFontUrls): string {
  return `
    @font-face { font-family: Letter; src: url("${fontUrls.letter}"); }
    @font-face { font-family: Letter; font-style: italic; src: url("${fontUrls.letterItalic}"); }
    @font-face { font-family: Heading; font-weight: 600; src: url("${fontUrls.heading}"); }
    @font-face { font-family: Postmark; src: url("${fontUrls.postmark}"); }
    @page { size: ${pageSize.width}px ${pageSize.height}px; margin: 0; }
    * { margin: 0; box-sizing: border-box; }
    html {
      font: ${fontSize}px/${lineHeight}px Letter, serif;
      font-synthesis: none;
      -webkit-text-size-adjust: none;
      -webkit-print-color-adjust: exact;
      print-color-adjust: exact;
    }
    .definitions { position: absolute; width: 0; height: 0; }
    .page {
      position: relative;
      isolation: isolate;
      width: ${pageSize.width}px;
      min-height: ${pageSize.height}px;
      margin: auto;
      padding: 0 ${sideMargin}px;
      overflow-wrap: anywhere;
    }
    .page + .page { break-before: page; }
    .paper { position: absolute; top: 0; left: 0; z-index: -1; }
    .dateline, .caption { font: 10px/${lineHeight}px Postmark, monospace; letter-spacing: 0.8px; text-transform: uppercase; }
    .dateline { margin-bottom: ${lineHeight}px; text-align: right; }
    .body { white-space: pre-wrap; tab-size: 2em; }
    .signature { margin-top: ${lineHeight}px; font-style: italic; text-align: right; }
    .typewritten { font-family: Postmark, serif; }
    .typewritten .signature { font-style: normal; }
    .title { display: flex; flex-direction: column; align-items: center; justify-content: center; padding-bottom: 110px; text-align: center; }
    .title h1 { font: 600 54px/64px Heading, serif; letter-spacing: -1px; }
    .title .names { margin-top: 8px; font: italic 20px/30px Letter, serif; }
    .title .envelope { margin: 60px 0; transform: rotate(-4deg); }
  `;
}
