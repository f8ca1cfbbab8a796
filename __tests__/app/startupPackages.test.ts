import { listStartupPackages } from '@/dev/release/listStartupPackages';

const startupPackages = listStartupPackages();

it('finds a package that is imported indirectly', () => {
  expect(startupPackages).toContain('yalps');
});

it.each(['three', '@react-three/fiber', '@e965/xlsx', 'mammoth', 'unpdf', 'papaparse'])(
  'does not load %s at start-up',
  (packageName) => {
    expect(startupPackages.filter((importPath) => importPath.startsWith(packageName))).toEqual([]);
  },
);
