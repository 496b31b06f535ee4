import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { CardList } from '@/components/ui/card-list';
import { ConfirmDeleteSheet } from '@/components/ui/confirm-delete-sheet';
import { MessageState } from '@/components/ui/message-state';
import { SPACING } from '@/components/ui/theme';
import { useDeleteDocument } from '@/hooks/documents/use-download-actions';
import { describeDeletion } from '@/utils/documents/describe-document';
import type { DownloadsOverview } from '@/utils/documents/downloads-overview';
import { isDownloadPending, type LibraryDocument } from '@/utils/documents/library-document';
import { DocumentCard } from './document-card';
import { DownloadsHeader } from './downloads-header';

/** A document, or the heading above a make's documents. */
type ListItem = LibraryDocument | { id: string; heading: string };

export function DownloadsList({ overview }: { overview: DownloadsOverview }): ReactElement {
  const deleteDocument = useDeleteDocument();
  const [documentToDelete, setDocumentToDelete] = useState<LibraryDocument | null>(null);
  const items = overview.requested.flatMap(({ manufacturer, documents }): ListItem[] => [
    { id: `heading ${manufacturer}`, heading: manufacturer },
    ...documents,
  ]);

  function renderItem(item: ListItem): ReactElement {
    if ('heading' in item) {
      return (
        <AppText variant="heading" role="heading" style={styles.heading}>
          {item.heading}
        </AppText>
      );
    }
    const deleteAction = { label: 'Delete', onPress: () => setDocumentToDelete(item) };
    return <DocumentCard document={item} deleteAction={isDownloadPending(item) ? null : deleteAction} />;
  }

  return (
    <>
      <CardList
        items={items}
        renderCard={renderItem}
        header={<DownloadsHeader overview={overview} />}
        emptyState={
          <MessageState
            icon="book-open-variant-outline"
            title="No manuals on this phone yet"
            detail="Open a boiler to download its manual or add a PDF. It will then open with no signal."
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
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.medium },
});
