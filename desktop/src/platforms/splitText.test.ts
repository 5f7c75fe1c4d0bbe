import { splitText } from './splitText';

test('keeps a surrogate pair in one keystroke', () => {
  expect(splitText('ü😀')).toEqual([{ character: 'ü' }, { character: '😀' }]);
});

test.each(['\n', '\r', '\r\n'])('types the line break %j as one Enter', (text) => {
  expect(splitText(text)).toEqual([{ key: 'enter' }]);
});

test('drops control characters other than line breaks and tabs', () => {
  expect(splitText('\0\u001b\t')).toEqual([{ key: 'tab' }]);
});
