import path from 'node:path';
import { digestFile, storeFile } from '@/server/documents/document-files';
import { NO_OVERRIDE, type SourceDocument } from '@/server/documents/source-document';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';

const FILE_NAME = 'sample-manual.pdf';

/** Copies the sample PDF into `documentsDirectory`, and returns its document, linked to each of `models`. */
export async function storeSampleManual(models: BoilerModel[], documentsDirectory: string): Promise<SourceDocument> {
  const sourcePath = path.join(__dirname, FILE_NAME);
  const digest = await digestFile(sourcePath);
  await storeFile(sourcePath, digest.contentHash, documentsDirectory);
  return {
    id: 'sample-manual',
    filePath: FILE_NAME,
    ...digest,
    version: 1,
    title: 'Sample manual (development only)',
    kind: 'installation',
    links: models.map((model) => ({ boilerModelId: model.id })),
    override: NO_OVERRIDE,
  };
}
