import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { CardList } from '@/components/ui/card-list';
import { ConfirmDeleteSheet } from '@/components/ui/confirm-delete-sheet';
import { MessageState } from '@/components/ui/message-state';
import { SPACING } from '@/components/ui/theme';
import { useDeleteDocument, useEnqueueDownloads } from '@/hooks/documents/use-download-actions';
import { describeDeletion } from '@/utils/documents/describe-document';
import type { DownloadsOverview, ManufacturerDocuments } from '@/utils/documents/downloads-overview';
import { isDownloadPending, type LibraryDocument } from '@/utils/documents/library-document';
import { DocumentCard } from './document-card';
import { DownloadAllCard } from './download-all-card';
import { DownloadAllSheet } from './download-all-sheet';
import { DownloadsHeader } from './downloads-header';

type ListItem = { id: string } & (
  { heading: string } | { document: LibraryDocument } | { group: ManufacturerDocuments }
);

function listItems({ requested, available }: DownloadsOverview): ListItem[] {
  return [
    ...requested.flatMap(({ manufacturer, documents }) => [
      { id: `heading ${manufacturer}`, heading: manufacturer },
      ...documents.map((document) => ({ id: `document ${document.id}`, document })),
    ]),
    ...(available.length > 0 ? [{ id: 'available', heading: 'Download all for a make' }] : []),
    ...available.map((group) => ({ id: `available ${group.manufacturer}`, group })),
  ];
}

export function DownloadsList({ overview }: { overview: DownloadsOverview }): ReactElement {
  const enqueueDownloads = useEnqueueDownloads();
  const deleteDocument = useDeleteDocument();
  const [documentToDelete, setDocumentToDelete] = useState<LibraryDocument | null>(null);
  const [groupToDownload, setGroupToDownload] = useState<ManufacturerDocuments | null>(null);
  const [lastRequestedManufacturer, setLastRequestedManufacturer] = useState<string>();

  function renderItem(item: ListItem): ReactElement {
    if ('group' in item) return <DownloadAllCard group={item.group} onPress={() => setGroupToDownload(item.group)} />;
    if ('document' in item) {
      const deleteAction = { label: 'Delete', onPress: () => setDocumentToDelete(item.document) };
      return (
        <DocumentCard document={item.document} deleteAction={isDownloadPending(item.document) ? null : deleteAction} />
      );
    }
    return (
      <AppText variant="heading" role="heading" style={styles.heading}>
        {item.heading}
      </AppText>
    );
  }

  return (
    <>
      <CardList
        items={listItems(overview)}
        renderCard={renderItem}
        scrollResetKey={lastRequestedManufacturer}
        header={<DownloadsHeader overview={overview} />}
        emptyState={
          <MessageState
            icon="book-open-variant-outline"
            title="No manuals on this phone yet"
            detail="Open a boiler to download its manual or add a PDF."
          />
        }
      />
      {documentToDelete && (
        <ConfirmDeleteSheet
          title="Delete this manual?"
          message={describeDeletion(documentToDelete)}
          confirmLabel="Delete manual"
          onDismiss={() => setDocumentToDelete(null)}
          onConfirm={() => {
            setDocumentToDelete(null);
            deleteDocument(documentToDelete);
          }}
        />
      )}
      {groupToDownload && (
        <DownloadAllSheet
          group={groupToDownload}
          onDismiss={() => setGroupToDownload(null)}
          onConfirm={() => {
            setGroupToDownload(null);
            setLastRequestedManufacturer(groupToDownload.manufacturer);
            enqueueDownloads(groupToDownload.documents);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.medium },
});
