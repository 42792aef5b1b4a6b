import {
  drawEnvelope,
  drawStationery,
  stationeryArt,
  type Letter,
  type MemberSummary,
  type StationeryId,
} from '@penpal/contract';
import escapeHtml from 'escape-html';
import { formatDate } from '../../ui/dates';
import { formatDateline } from '../styles/dateline';
import {
  createBookCss,
  fontSize,
  lineHeight,
  pageSize,
  sideMargin,
  type BookFontUrls,
} from './book-styles';
import { paginateText, type PageCapacity } from './paginate-text';

export type ArrivedLetter = Letter & { body: string };

export interface Book {
  viewer: MemberSummary;
  penPal: MemberSummary;
  /** Oldest first. */
  letters: ArrivedLetter[];
}

const titleStationeryId = 'laid-ivory';
/** The dateline and the signature, each with a blank line. */
const reservedLineCount = 4;

function getPageCapacity(stationeryId: StationeryId): PageCapacity {
  const { marginTop, marginBottom, isTypewritten = false } = stationeryArt[stationeryId];
  return {
    lineCount:
      Math.floor((pageSize.height - marginTop - marginBottom) / lineHeight) - reservedLineCount,
    lineWidth: (pageSize.width - 2 * sideMargin) / fontSize,
    isMonospaced: isTypewritten,
  };
}

/** Each stationery is drawn once, and its pages refer to it by id. */
function renderStationeryDefinitions(letters: Letter[]): string {
  const ids = new Set<StationeryId>([
    titleStationeryId,
    ...letters.map((letter) => letter.stationeryId),
  ]);
  const groups = [...ids].map(
    (id) => `<g id="${id}">${drawStationery(id, pageSize, lineHeight)}</g>`,
  );
  return `<svg class="definitions" aria-hidden="true"><defs>${groups.join('')}</defs></svg>`;
}

function renderPage(stationeryId: StationeryId, className: string, children: string[]): string {
  const { paper, ink, marginTop } = stationeryArt[stationeryId];
  return `<section class="page ${className}" style="background: ${paper}; color: ${ink}; padding-top: ${marginTop}px">
    <svg class="paper" aria-hidden="true" width="${pageSize.width}" height="${pageSize.height}"><use href="#${stationeryId}"/></svg>
    ${children.join('')}
  </section>`;
}

function renderTitlePage({ viewer, penPal, letters }: Book): string {
  const firstAndLastLetters = [...letters.slice(0, 1), ...letters.slice(-1)];
  const dates = new Set(firstAndLastLetters.map((letter) => formatDate(letter.createdAt)));
  const names = [viewer, penPal].map((member) => `<bdi>${escapeHtml(member.displayName)}</bdi>`);
  return renderPage(titleStationeryId, 'title', [
    '<h1>Letters</h1>',
    `<p class="names">${names.join(' and ')}</p>`,
    `<div class="envelope" aria-hidden="true">${drawEnvelope('night-mail')}</div>`,
    `<p class="caption">${letters.length} ${letters.length === 1 ? 'letter' : 'letters'}</p>`,
    `<p class="caption">${[...dates].join(' to ')}</p>`,
  ]);
}

function renderLetterPages(letter: ArrivedLetter, sender: MemberSummary): string[] {
  const { faintInk, isTypewritten } = stationeryArt[letter.stationeryId];
  const pages = paginateText(letter.body, getPageCapacity(letter.stationeryId));
  return pages.map((blocks, index) => {
    const heading =
      index === 0
        ? formatDateline(sender.country, letter.createdAt)
        : `${formatDate(letter.createdAt)}, page ${index + 1}`;
    const isLastPage = index === pages.length - 1;
    return renderPage(letter.stationeryId, isTypewritten ? 'typewritten' : '', [
      `<p class="dateline" style="color: ${faintInk}">${escapeHtml(heading)}</p>`,
      ...blocks.map(
        (block) => `<p class="body" dir="${block.direction}">${escapeHtml(block.text)}</p>`,
      ),
      isLastPage ? `<p class="signature" dir="auto">${escapeHtml(sender.displayName)}</p>` : '',
    ]);
  });
}

/** A printable HTML document that has no script. */
export function createBookHtml(book: Book, fontUrls: BookFontUrls): string {
  const { viewer, penPal, letters } = book;
  const letterPages = letters.flatMap((letter) =>
    renderLetterPages(letter, letter.isMine ? viewer : penPal),
  );
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=${pageSize.width}">
        <title>Letters with ${escapeHtml(penPal.displayName)}</title>
        <style>${createBookCss(fontUrls)}</style>
      </head>
      <body>${renderStationeryDefinitions(letters)}${renderTitlePage(book)}${letterPages.join('')}</body>
    </html>`;
}
