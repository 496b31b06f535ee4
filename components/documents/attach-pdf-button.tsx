import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { LinkCard } from '@/components/ui/link-card';
import { Sheet } from '@/components/ui/sheet';
import { useAttachPdf } from '@/hooks/documents/use-added-pdfs';
import { useAttachablePdfs } from '@/hooks/documents/use-documents';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';

/** Offers the PDFs added to other models of the make, if there are any. */
export function AttachPdfButton({ boilerModel }: { boilerModel: BoilerModel }): ReactElement | null {
  const documents = useAttachablePdfs(boilerModel).data ?? [];
  const attachPdf = useAttachPdf(boilerModel.id);
  const [isOpen, setIsOpen] = useState(false);
  if (documents.length === 0) return null;

  return (
    <>
      <Button icon="paperclip" label="Use another model's PDF" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={`Your ${boilerModel.manufacturer} PDFs`}
          message={`Choose one that covers the ${boilerModel.model}. It takes no more storage.`}
          onDismiss={() => setIsOpen(false)}
        >
          {documents.map((document) => (
            <LinkCard
              key={document.id}
              icon="file-document-outline"
              label={document.title}
              onPress={() => {
                setIsOpen(false);
                attachPdf(document);
              }}
            >
              <AppText variant="strong">{document.title}</AppText>
            </LinkCard>
          ))}
        </Sheet>
      )}
    </>
  );
}
