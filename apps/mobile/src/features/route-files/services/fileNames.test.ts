import { createExportFileName, getTitleFromFileName } from './fileNames';

describe('createExportFileName', () => {
  it.each([
    ['Fürstensteig & Drei Schwestern', 'Fürstensteig & Drei Schwestern.gpx'],
    ['../../100% "fun": #1?', '100 fun 1.gpx'],
    ['Line\nbreak', 'Line break.gpx'],
    ['...', 'route.gpx'],
  ])('turns %j into %j', (title, expectedFileName) => {
    expect(createExportFileName(title, 'gpx')).toBe(expectedFileName);
  });

  it('stays within 255 bytes without splitting a character', () => {
    const fileName = createExportFileName(`a${'🌿'.repeat(100)}`, 'tcx');

    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    expect(fileName).toMatch(/🌿\.tcx$/u);
  });
});

it.each([
  ['Sunday_ride.GPX', 'Sunday ride'],
  ['primary:Download/Col d’Èze.kml', 'Col d’Èze'],
  ['msf:1000042', ''],
])('getTitleFromFileName turns %j into %j', (fileName, expectedTitle) => {
  expect(getTitleFromFileName(fileName)).toBe(expectedTitle);
});
