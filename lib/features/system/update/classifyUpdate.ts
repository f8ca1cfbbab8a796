import type { VersionInfo } from '@/lib/api/schemas';

/** Compares dotted versions by number, so 1.9 is older than 1.10. A missing part counts as 0. */
function isOlderVersion(version: string, otherVersion: string): boolean {
  const parts = version.split('.').map((part) => parseInt(part, 10));
  const differences = otherVersion
    .split('.')
    .map((otherPart, index) => Number(otherPart) - (parts[index] ?? 0));
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}

export function classifyUpdate(
  installedVersion: string,
  { latest, minSupported }: Pick<VersionInfo, 'latest' | 'minSupported'>,
): 'none' | 'available' | 'required' {
  if (isOlderVersion(installedVersion, minSupported)) return 'required';
  return isOlderVersion(installedVersion, latest) ? 'available' : 'none';
}
