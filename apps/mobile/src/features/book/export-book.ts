import { CourierPrime_400Regular } from '@expo-google-fonts/courier-prime/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import type { MemberSummary } from '@penpal/contract';
import { Asset } from 'expo-asset';
import { callApi } from '../../api/call-api';
import { fetchAllItems } from '../../api/queries';
import type { BookFontUrls } from './book-styles';
import { createBookHtml, type ArrivedLetter, type Book } from './create-book-html';
import { loadFontUrl, printBook } from './print-book';

async function fetchBook(connectionId: string, viewer: MemberSummary): Promise<Book> {
  const firstPage = await callApi('readThread', { id: connectionId });
  const letters = await fetchAllItems(async (cursor) =>
    cursor ? callApi('readThread', { id: connectionId, cursor }) : firstPage,
  );
  const arrivedLetters = letters.filter((letter): letter is ArrivedLetter => letter.body !== null);
  return { viewer, penPal: firstPage.connection.member, letters: arrivedLetters.reverse() };
}

async function loadFontUrls(): Promise<BookFontUrls> {
  return {
    letter: await loadFontUrl(Asset.fromModule(Literata_400Regular)),
    letterItalic: await loadFontUrl(Asset.fromModule(Literata_400Regular_Italic)),
    heading: await loadFontUrl(Asset.fromModule(Fraunces_600SemiBold)),
    postmark: await loadFontUrl(Asset.fromModule(CourierPrime_400Regular)),
  };
}

export async function exportBook(connectionId: string, viewer: MemberSummary): Promise<void> {
  const [book, fontUrls] = await Promise.all([fetchBook(connectionId, viewer), loadFontUrls()]);
  await printBook(createBookHtml(book, fontUrls));
}
