import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { checkout } from '../support/build-server.ts';
import { expectToTakeInADog, httpsClient, selfSignedCertificate } from '../support/https.ts';
import { installation, scratchFolder } from '../support/installation.ts';
import { freePort, launch, runToEnd } from '../support/processes.ts';

test('with a certificate and its key, the server speaks HTTPS and nothing else', async () => {
  const files = await selfSignedCertificate();
  const { url } = await installation(files).serve();
  await expectToTakeInADog(httpsClient(url, files.TLS_CERT));
  await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();
});

test("another certificate's key stops the start", async () => {
  const [{ TLS_CERT }, { TLS_KEY }] = [
    await selfSignedCertificate(),
    await selfSignedCertificate(),
  ];
  expect(await installation({ TLS_CERT, TLS_KEY }).attempt('serve')).toMatchObject({
    status: 1,
    stderr: 'TLS_KEY is not the key of the certificate in TLS_CERT.\n',
  });
});

test("Caddy, with the project's Caddyfile, serves the API over HTTPS", async () => {
  const server = await installation({ BEHIND_TLS_PROXY: 'true' }).serve();
  const folder = scratchFolder();
  const url = `https://127.0.0.1:${await freePort()}`;
  // These keep Caddy on loopback, with an authority of its own that the system never trusts.
  const localOnly = [
    'admin off',
    'default_bind 127.0.0.1',
    'local_certs',
    'skip_install_trust',
    'auto_https disable_redirects',
    'ocsp_stapling off',
  ];
  const caddyfile = ['{', ...localOnly, '}', `import "${join(checkout, 'infra/Caddyfile')}"`];
  writeFileSync(join(folder, 'Caddyfile'), caddyfile.join('\n'));
  const caddy = launch('caddy', ['run'], {
    cwd: folder,
    env: {
      PATH: process.env.PATH,
      HOME: folder,
      DOGEAR_DOMAIN: url,
      DOGEAR_UPSTREAM: new URL(server.url).host,
    },
  });
  onTestFinished(() => caddy.stop('SIGKILL'));
  await caddy.prints(/certificate obtained successfully/);

  const send = httpsClient(url, join(folder, '.local/share/caddy/pki/authorities/local/root.crt'));
  await expect.poll(() => send('/health')).toMatchObject({ status: 200 });
  await expectToTakeInADog(send);
});

test('the Compose file is valid, publishes Caddy alone, and asks for what it lacks', async () => {
  const cwd = join(scratchFolder(), 'infra');
  cpSync(join(checkout, 'infra'), cwd, { recursive: true });
  const example = readFileSync(join(cwd, '.env.example'), 'utf8');
  const config = (filledIn) => {
    writeFileSync(join(cwd, '.env'), example + filledIn);
    return runToEnd('docker-compose', ['config', '--format', 'json'], { cwd });
  };
  await expect(config('DOGEAR_DOMAIN=dogs.example')).rejects.toThrow(/Set POSTGRES_PASSWORD/);

  const { services } = JSON.parse(
    await config('DOGEAR_DOMAIN=dogs.example\nPOSTGRES_PASSWORD=a/b'),
  );
  expect(Object.keys(services).filter((name) => services[name].ports)).toEqual(['caddy']);
  expect(services.api.environment).toMatchObject({ BEHIND_TLS_PROXY: 'true', PGPASSWORD: 'a/b' });
  expect(existsSync(join(services.api.build.context, services.api.build.dockerfile))).toBe(true);
});
