import { dogDocumentSchema, Refusal, uploadFieldsSchema } from '@dogear/domain';
import { fastifyMultipart } from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { renditions, type Rendition } from '../media/renditions.ts';
import type { MemberCaller } from '../services/caller.ts';
import { readDogFile } from '../services/dog-reads.ts';
import { addPicture, authorisePicture, readPicture } from '../services/pictures.ts';
import { callerOf, pathIdsOf, type Admit } from './admission.ts';
import { describeRoute } from './openapi.ts';
import { formLimits, readUploadForm } from './upload-form.ts';

const UPLOADS_PER_RESCUE = 50;

const binary = z.string().meta({ format: 'binary' });

function uploadRoute(app: FastifyInstance, admit: Admit): void {
  const schema = describeRoute('addDocument', {
    route: 'POST /dogs/:dogId/documents',
    summary: 'Upload a JPEG, PNG or WebP as a photo or document',
    body: uploadFieldsSchema.extend({ file: binary }),
    answer: dogDocumentSchema,
    creates: true,
  });
  const options = { schema: { ...schema, consumes: ['multipart/form-data'] }, onRequest: admit() };
  const underWay = new Set<MemberCaller>();

  app.post('/dogs/:dogId/documents', options, async (request, reply) => {
    const caller = callerOf<MemberCaller>(request);
    const { dogId } = pathIdsOf<'dogId'>(request);
    await readDogFile(caller, dogId);
    const sameRescue = [...underWay].filter(({ rescueId }) => rescueId === caller.rescueId);
    if (sameRescue.length >= UPLOADS_PER_RESCUE) {
      throw new Refusal('tooFast', 'Too many uploads at once. Try again shortly.', undefined, 5);
    }
    underWay.add(caller);
    try {
      const upload = await readUploadForm(request, caller);
      return reply.code(201).send(await addPicture(caller, { ...upload, dogId }));
    } finally {
      underWay.delete(caller);
    }
  });
}

function renditionRoute(app: FastifyInstance, admit: Admit, rendition: Rendition): void {
  const path = `/documents/:documentId/${rendition}` as const;
  const summary = `A document's ${rendition}. A partner may read only a shared dog's first photo`;
  const route = `GET ${path}` as const;
  const schema = describeRoute(rendition, { route, summary, answer: binary }, 'image/jpeg');

  app.get(path, { schema, onRequest: admit() }, async (request, reply) => {
    const caller = callerOf<MemberCaller>(request);
    const { documentId } = pathIdsOf<'documentId'>(request);
    const { mediaKey, rescueId } = await authorisePicture(caller, documentId);
    const tag = `"${documentId}"`;
    const held = request.headers['if-none-match']?.includes(tag);
    const bytes = held ? undefined : await readPicture(caller, mediaKey, rendition);
    // A member's cache asks again before each use, and a partner's keeps nothing.
    const keeping = rescueId === caller.rescueId ? 'no-cache' : 'no-store';
    reply.headers({ ETag: tag, 'Cache-Control': `private, ${keeping}` });
    return bytes ? reply.type('image/jpeg').send(bytes) : reply.code(304).send();
  });
}

export async function pictureRoutes(app: FastifyInstance, { admit }: { admit: Admit }) {
  await app.register(fastifyMultipart, { limits: formLimits });
  uploadRoute(app, admit);
  for (const rendition of renditions) renditionRoute(app, admit, rendition);
}
