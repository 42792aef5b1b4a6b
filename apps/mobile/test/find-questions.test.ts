import { expect, test } from 'vitest';
import { findQuestions } from '../src/features/composer/find-questions';

test.each([
  ['It rained. Did you go? I stayed in.', ['Did you go?']],
  ['Dear Ada,\r\nHow are you?\r\nHow are you?', ['How are you?']],
  [
    'Have you met Dr. Osei, who is 2.5 miles away?',
    ['Have you met Dr. Osei, who is 2.5 miles away?'],
  ],
  ['Really?! She said “why not?” and left.', ['Really?!', 'She said “why not?”']],
  ['Hace sol. ¿Qué estás leyendo? ¡Cuéntame!', ['¿Qué estás leyendo?']],
  ['雪が降りました。そちらは寒いですか？また書きます。', ['そちらは寒いですか？']],
  ['الجو جميل. كيف حالك؟ اكتب لي.', ['كيف حالك؟']],
  ['Γεια σου. Τι κάνεις; Tea; then bed.', ['Τι κάνεις;']],
  ['No questions here. ???', []],
])('%j', (body, expectedQuestions) => {
  expect(findQuestions(body)).toEqual(expectedQuestions);
});
