import { installing, markDone, runScript } from './steps.js';

const wasWholeInstall =
  /^(ci|install)$/.test(process.env.npm_command) &&
  process.env.NODE_ENV !== 'production' &&
  !process.env.npm_config_dry_run &&
  !process.env.npm_config_package_lock_only;

// `prepare` is the one script that npm runs both for `npm pack` and for an install from git. It
// also runs after a plain install, which needs no build; only then is this variable missing.
if (process.env.npm_package_resolved) {
  await runScript('build-web');
  await runScript('build-server');
} else if (wasWholeInstall) {
  // So that `npm start` does not repeat an install that was made by hand.
  markDone(installing);
}
