import { z } from 'zod';

export const documentKindSchema = z.enum(['installation', 'service', 'user', 'guide']);
export type DocumentKind = z.infer<typeof documentKindSchema>;

/** One PDF's link to one model. A manual that covers six models is six rows with one contentHash. */
export const catalogueDocumentSchema = z.object({
  id: z.string().min(1),
  boilerModelId: z.string().min(1),
  title: z.string().min(1),
  kind: documentKindSchema,
  /** Path of the file on the API: /documents/<id>/file. */
  remotePath: z.string().startsWith('/documents/'),
  sizeBytes: z.int().positive(),
  version: z.int().positive(),
  /** SHA-256 of the file, in hexadecimal. The server and the phone name the stored file by it. */
  contentHash: z.string().regex(/^[0-9a-f]{64}$/),
  updatedAt: z.iso.datetime(),
});
export type CatalogueDocument = z.infer<typeof catalogueDocumentSchema>;
