import { execFileSync } from 'node:child_process';

/** How to launch the Chromium that CHROMIUM names, or else the one on the PATH. */
export const chromiumOptions = () => ({
  executablePath:
    process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-gpu', '--disable-quic'],
});
