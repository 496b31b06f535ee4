import { z } from 'zod';
import { boilerModelSchema } from '@/utils/catalogue/boiler-model';
import { catalogueDocumentSchema } from '@/utils/documents/catalogue-document';
import { fdRuleSchema } from '@/utils/manufacture-date/fd-rule';

/** One page of the reply to GET /catalogue. While `hasMore`, request again from `catalogueVersion`. */
export const catalogueChangesSchema = z.object({
  catalogueVersion: z.int().nonnegative(),
  hasMore: z.boolean(),
  /** The server never issued the requested version, so this page starts its whole catalogue. */
  isReset: z.boolean().optional(),
  boilerModels: z.array(boilerModelSchema),
  documents: z.array(catalogueDocumentSchema),
  fdRules: z.array(fdRuleSchema),
  deletedBoilerModelIds: z.array(z.string()),
  deletedDocumentIds: z.array(z.string()),
});
export type CatalogueChanges = z.infer<typeof catalogueChangesSchema>;
