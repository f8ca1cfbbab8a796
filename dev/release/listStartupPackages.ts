import { buildSync } from 'esbuild';

/** Returns the packages that the entry and the routes import statically, which load at start-up. */
export function listStartupPackages(): string[] {
  const { metafile } = buildSync({
    entryPoints: ['index.ts', 'app/**/*.tsx'],
    bundle: true,
    splitting: true,
    format: 'esm',
    packages: 'external',
    metafile: true,
    write: false,
    outdir: 'dist',
    logLevel: 'error',
  });
  const sourcePaths = new Set(
    Object.keys(metafile.inputs).filter((path) => path === 'index.ts' || path.startsWith('app/')),
  );
  const packages = new Set<string>();
  // Iterating over a Set also visits the entries that the loop adds.
  for (const sourcePath of sourcePaths) {
    for (const { path, kind, external } of metafile.inputs[sourcePath].imports) {
      if (kind !== 'dynamic-import') (external ? packages : sourcePaths).add(path);
    }
  }
  return [...packages];
}
