import { extname, resolve } from 'node:path';
import { fastifyCompress } from '@fastify/compress';
import { fastifyStatic } from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { nothingHere } from './errors.ts';

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

async function webFiles(app: FastifyInstance, { webRoot }: { webRoot: string }) {
  // Brotli would save a twentieth of the bytes, and take 25 MB of memory to do it.
  await app.register(fastifyCompress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(fastifyStatic, {
    root: resolve(webRoot),
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(response, path) {
      const keeping = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      response.setHeader('Cache-Control', keeping);
    },
  });

  // The app's own addresses all get its page. A missing file does not.
  app.setNotFoundHandler(({ method, url }, reply) => {
    const isPage = ['GET', 'HEAD'].includes(method) && !extname(url.replace(/\?.*/, ''));
    return isPage ? reply.sendFile('index.html') : reply.send(nothingHere());
  });
}

export async function webRoutes(app: FastifyInstance, { webRoot }: { webRoot: string }) {
  app.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  await app.register(webFiles, { webRoot, prefix: '/app' });
}
