import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Chromium comes from `CHROMIUM_PATH` or the PATH. SwiftShader provides WebGL on a machine with no GPU. */
export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--enable-unsafe-swiftshader', '--disable-quic', '--font-render-hinting=none'],
};
