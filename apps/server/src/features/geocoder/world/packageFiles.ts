import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const { resolve: resolveModule } = createRequire(import.meta.url);

export function getPackageFilePath(specifier: string): string {
  return resolveModule(specifier);
}

/** Unlike an import, costs nothing until the gazetteer is loaded, and is not kept in memory. */
export function readPackageJson<Content>(specifier: string): Content {
  return JSON.parse(readFileSync(getPackageFilePath(specifier), 'utf8')) as Content;
}
