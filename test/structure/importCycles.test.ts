import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

const ROOT = join(import.meta.dirname, '../..');

// Imports of types count too, which ESLint's import/no-cycle would pass over.
const importsOf = (file) =>
  ts
    .preProcessFile(readFileSync(file, 'utf8'))
    .importedFiles.filter(({ fileName }) => /^\..*\.ts$/.test(fileName))
    .map(({ fileName }) => join(dirname(file), fileName));

test.each(['domain', 'backend', 'dev', 'bench'])('%s has no circular imports', (name) => {
  const folder = join(ROOT, name, 'src');
  const visited = new Set();
  const cycles = [];
  const visit = (file, importers) => {
    if (importers.includes(file)) {
      const cycle = [...importers.slice(importers.indexOf(file)), file];
      cycles.push(cycle.map((each) => relative(folder, each)).join(' → '));
    } else if (!visited.has(file)) {
      visited.add(file);
      for (const imported of importsOf(file)) visit(imported, [...importers, file]);
    }
  };

  for (const file of readdirSync(folder, { recursive: true })) {
    if (file.endsWith('.ts')) visit(join(folder, file), []);
  }
  expect(visited.size).toBeGreaterThan(0);
  expect(cycles).toEqual([]);
});
