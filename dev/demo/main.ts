import { startBuiltServer } from '../built-server.ts';
import { seedDemo } from './index.ts';

const server = await startBuiltServer({ PORT: process.env.PORT ?? '0' });
const stop = (status: number) => server.stop().then(() => process.exit(status));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(0));

try {
  console.error('▸ Filling the demo rescue');
  const logins = await seedDemo(server.url);
  console.log(`\nThe demo is at ${server.url}/app/\n`);
  for (const [role, { email, password }] of Object.entries(logins)) {
    console.log(`  ${role.padEnd(13)}${email.padEnd(21)}${password}`);
  }
  console.log('\nIts people and dogs are made up. Ctrl+C stops it and deletes its data.');
} catch (error) {
  console.error(error);
  await stop(1);
}
