import { open } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import {
  fileChangesSchema,
  fileQuerySchema,
  fileRecordSchema,
  pageOf,
} from '@landlord-tenant/domain';
import type { FileRow } from '../database/tables';
import type { Routes } from '../http/context';
import { isUnchanged } from '../http/etags';
import { idParams, NO_CONTENT } from '../http/schemas';
import { MULTIPART_LIMITS, receiveUpload } from './multipart';
import { deleteFile, listFiles, readFile, shareFile } from './records';
import { objectPath } from './store';
import { addFile } from './upload';

/** Whatever the bytes hold, a browser runs none of it, and the name stays text. */
function downloadHeaders({
  kind,
  mime,
  name,
  size_bytes,
}: FileRow): Record<string, string | number> {
  const encoded = encodeURIComponent(name).replace(
    /['()*]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`
  );
  return {
    'content-type': mime,
    'content-length': size_bytes,
    'content-disposition': `${kind === 'photo' ? 'inline' : 'attachment'}; filename*=UTF-8''${encoded}`,
    'content-security-policy': "default-src 'none'; sandbox",
  };
}

export const fileRoutes: Routes = async (app, services) => {
  const { db } = services;
  await app.register(multipart, { limits: MULTIPART_LIMITS });

  app.get(
    '/files',
    {
      schema: {
        summary: 'List the files of a unit, a tenancy or a log',
        querystring: fileQuerySchema,
        response: { 200: pageOf(fileRecordSchema) },
      },
    },
    ({ caller, query }) => listFiles(db, caller, query)
  );

  app.post(
    '/files',
    {
      schema: {
        summary: 'Add an image or a PDF',
        description:
          'Multipart: `parent_type`, `parent_id`, and optionally `shared_with_tenant`, `name` and `id`, then `file`.',
        response: { 201: fileRecordSchema },
      },
    },
    async (request, reply) => {
      const file = await receiveUpload(request, (upload) =>
        addFile(services, request.caller, upload)
      );
      return reply.code(201).send(file);
    }
  );

  app.get(
    '/files/:id',
    { schema: { summary: 'Read a file’s bytes', params: idParams } },
    async (request, reply) => {
      const file = await readFile(db, request.caller, request.params.id);
      if (isUnchanged(request, reply, file.object_key)) return reply.code(304).send();
      const bytes = await open(objectPath(services, file.object_key)).catch(async (error) => {
        // A file that was deleted a moment ago is a 404. Only one that is still recorded is a fault.
        await readFile(db, request.caller, file.id);
        throw error;
      });
      return reply.headers(downloadHeaders(file)).send(bytes.createReadStream());
    }
  );

  app.patch(
    '/files/:id',
    {
      schema: {
        summary: 'Share a file with the tenant, or stop',
        params: idParams,
        body: fileChangesSchema,
        response: { 200: fileRecordSchema },
      },
    },
    ({ caller, params, body }) => shareFile(db, caller, params.id, body.shared_with_tenant)
  );

  app.delete(
    '/files/:id',
    { schema: { summary: 'Delete a file', params: idParams, response: NO_CONTENT } },
    async ({ caller, params }, reply) => {
      await deleteFile(services, caller, params.id);
      return reply.code(204).send();
    }
  );
};
