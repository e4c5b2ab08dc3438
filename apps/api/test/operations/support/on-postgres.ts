import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './postgres.ts';

// Runs a command with TEST_DATABASE_URL set to a cluster that lasts as long as it does.

const [program, ...args] = process.argv.slice(2);
const cluster = await startPostgres();
const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
const command = spawn(program, args, { env, stdio: 'inherit' });
const [status] = await once(command, 'exit').finally(cluster.remove);
process.exitCode = status ?? 1;
