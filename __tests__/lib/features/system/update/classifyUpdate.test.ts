import { classifyUpdate } from '@/lib/features/system/update/classifyUpdate';

it.each([
  ['1.9.0', '1.10.0', '1.0.0', 'available'],
  ['1.10.0', '1.9.0', '1.0.0', 'none'],
  ['2.0.0', '1.99.99', '1.0.0', 'none'],
  ['1.2', '1.2.0', '1.2.0', 'none'],
  ['1.2', '1.2.1', '1.2.0', 'available'],
  ['1.9.9', '2.0.0', '1.10.0', 'required'],
])(
  'classifies %s with latest %s and minimum %s as %s',
  (installedVersion, latest, minSupported, expected) => {
    expect(classifyUpdate(installedVersion, { latest, minSupported })).toBe(expected);
  },
);
