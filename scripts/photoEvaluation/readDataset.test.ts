import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readDataset } from './readDataset';

let directory;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'photo-dataset-'));
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  rmSync(directory, { recursive: true });
  jest.restoreAllMocks();
});

test('pairs are read without a labels file', () => {
  const points = [{ first: [0, 0], second: [0.1, 0] }];
  const pairs = [{ firstFile: 'a.jpg', secondFile: 'b.jpg', points }];
  writeFileSync(join(directory, 'alignment-reference.json'), JSON.stringify({ pairs }));

  expect(readDataset(directory)).toEqual({ photos: [], pairs });
});

test('a directory with neither file is refused', () => {
  expect(() => readDataset(directory)).toThrow(/^Neither labels.json nor/);
});

test('an invalid file is named with the invalid field', () => {
  writeFileSync(join(directory, 'labels.json'), '{"photos": [{}]}');

  expect(() => readDataset(directory)).toThrow(/labels\.json.*photos\[0\]\.file/s);
});
