import { useState, type ReactElement } from 'react';
import { ConfirmDeleteSheet } from '@/components/ui/confirm-delete-sheet';
import { Notice } from '@/components/ui/notice';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Section } from '@/components/ui/section';
import { useModelDocuments } from '@/hooks/documents/use-documents';
import { useDetachDocument } from '@/hooks/documents/use-download-actions';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { describeDetachment } from '@/utils/documents/describe-document';
import { isStored, needsDownload, type LibraryDocument } from '@/utils/documents/library-document';
import { AddManualButtons } from './add-manual-buttons';
import { DocumentCard } from './document-card';
import { LowStorageNotice } from './low-storage-notice';

export function BoilerDocumentsSection({ boilerModel }: { boilerModel: BoilerModel }): ReactElement {
  const documentsQuery = useModelDocuments(boilerModel.id);
  const detachDocument = useDetachDocument();
  const [pdfToRemove, setPdfToRemove] = useState<LibraryDocument | null>(null);
  const documents = documentsQuery.data;

  return (
    <Section title="Manuals">
      <QueryFallback query={documentsQuery} errorTitle="Couldn't load the manuals" />
      {documents?.length === 0 && (
        <Notice
          icon="file-search-outline"
          message="No manual for this boiler yet"
          detail="Save the manufacturer's PDF to this phone, then add it here. It will open with no signal."
        />
      )}
      {documents?.some(needsDownload) && <LowStorageNotice />}
      {documents?.map((document) => (
        <DocumentCard
          key={document.id}
          document={document}
          deleteAction={
            document.origin === 'added' || isStored(document)
              ? { label: 'Remove', onPress: () => setPdfToRemove(document) }
              : null
          }
        />
      ))}
      {documents && <AddManualButtons boilerModel={boilerModel} />}
      {pdfToRemove && (
        <ConfirmDeleteSheet
          title="Remove this PDF?"
          message={describeDetachment(pdfToRemove)}
          confirmLabel="Remove PDF"
          onDismiss={() => setPdfToRemove(null)}
          onConfirm={() => {
            setPdfToRemove(null);
            detachDocument(pdfToRemove);
          }}
        />
      )}
    </Section>
  );
}
