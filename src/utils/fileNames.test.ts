import { createFileName } from './fileNames';

test.each([
  ['ليلى مثال', 'ليلى-مثال.pdf'],
  ['李小明', '李小明.pdf'],
  ['Ọlá Ŵyn', 'Ọlá-Ŵyn.pdf'],
  ['A <b>& Co', 'A-b-Co.pdf'],
  ['=1+1', '1-1.pdf'],
  ['../', 'file.pdf'],
])('%s gives the file name %s', (baseName, expected) => {
  expect(createFileName(baseName, 'pdf')).toBe(expected);
});
