import { findRejection } from './files';

const TEN_MEGABYTES = 10 * 1024 * 1024;

test.each(['Prices.pdf', 'PRICES.PDF', 'notes.txt', 'terms.v2.docx'])('accepts %s', (name) => {
  expect(findRejection({ name, size: 100 })).toBeNull();
});

test.each(['photo.png', 'terms.doc', 'pdf', 'prices.pdf.exe'])('rejects the type of %s', (name) => {
  expect(findRejection({ name, size: 100 }).message).toBe('Choose a PDF, TXT or DOCX file.');
});

test('accepts a file of exactly 10 MB', () => {
  expect(findRejection({ name: 'a.pdf', size: TEN_MEGABYTES })).toBeNull();
});

test('does not quote a size that rounds to the limit', () => {
  expect(findRejection({ name: 'a.pdf', size: TEN_MEGABYTES + 1 }).message).toBe(
    'It’s just over the limit of 10 MB.',
  );
});

test('rejects an empty file', () => {
  expect(findRejection({ name: 'a.txt', size: 0 }).title).toBe('a.txt is empty.');
});

test('leaves a file of unknown size to the server', () => {
  expect(findRejection({ name: 'a.txt', size: null })).toBeNull();
});
