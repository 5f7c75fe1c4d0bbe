import { createResetText, getTextEdit, splitText } from './textField';

const PADDING = createResetText('');

describe('getTextEdit', () => {
  it.each([
    ['a typed letter', 'Grü', 'Grüß', 0, 'ß'],
    ['a deleted letter', 'abc', 'ab', 1, ''],
    ['a Pinyin conversion', 'ni hao', '你好', 6, '你好'],
    ['a Hangul syllable that gains a consonant', '하', '한', 1, '한'],
    ['a dead key', 'caf´', 'café', 1, 'é'],
    ['a corrected word', 'I teh', 'I the ', 2, 'he '],
    ['a deleted combining mark', 'कि', 'क', 1, ''],
    ['an emoji that shares a surrogate with the previous one', '😀', '😁', 1, '😁'],
    ['a deleted emoji sequence', 'a👩🏽‍💻', 'a', 1, ''],
    ['a deleted flag', '🇫🇷🇩🇪', '🇫🇷', 1, ''],
    ['an unchanged text', 'abc', 'abc', 0, ''],
    ['an unchanged empty field', '', '', 0, ''],
  ])('describes %s', (_name, previous, current, deleteCount, insertedText) => {
    expect(getTextEdit(PADDING + previous, PADDING + current)).toEqual({
      deleteCount,
      insertedText,
    });
  });

  it('reports Backspace when nothing has been typed', () => {
    expect(getTextEdit(PADDING, PADDING.slice(1))).toEqual({ deleteCount: 1, insertedText: '' });
  });

  it('counts the deletion of all padding as one Backspace', () => {
    expect(getTextEdit(PADDING, '')).toEqual({ deleteCount: 1, insertedText: '' });
  });

  it('deletes nothing for a reset that the field applied', () => {
    const previous = `${PADDING}hello`;
    const text = `${createResetText(previous)}x`;
    expect(getTextEdit(previous, text)).toEqual({ deleteCount: 0, insertedText: 'x' });
  });
});

describe('splitText', () => {
  it('keeps a surrogate pair in one chunk', () => {
    expect(splitText('ab😀c', 3)).toEqual(['ab', '😀c']);
  });

  it('returns no chunk for empty text', () => {
    expect(splitText('', 3)).toEqual([]);
  });
});
