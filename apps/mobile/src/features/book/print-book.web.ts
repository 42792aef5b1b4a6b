import type { Asset } from 'expo-asset';

export function loadFontUrl(font: Asset): Promise<string> {
  return Promise.resolve(font.uri);
}

/** Opens the print dialog for `html`. In a browser, expo-print can print only the app's own page. */
export async function printBook(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.title = 'Book';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  // Firefox prints nothing from a frame that has display: none.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });

  const bookWindow = frame.contentWindow;
  if (!bookWindow) throw new Error('The book iframe has no contentWindow after its load event.');
  await Promise.allSettled(Array.from(bookWindow.document.fonts, (font) => font.load()));
  bookWindow.print();
  // afterprint can fire while a non-blocking dialog still reads the frame. The next input cannot.
  for (const eventName of ['pointerdown', 'keydown']) {
    window.addEventListener(eventName, () => frame.remove(), { once: true, capture: true });
  }
}
