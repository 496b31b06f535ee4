import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useAddPdf } from '@/hooks/documents/use-added-pdfs';
import { useOpenWebPage } from '@/hooks/documents/use-open-externally';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { getLiteratureUrl } from '@/utils/catalogue/literature-urls';
import { MAX_ADDED_PDF_BYTES, type AddPdfResult } from '@/utils/documents/added-pdfs';
import { AttachPdfButton } from './attach-pdf-button';

const RESULT_MESSAGES: Record<AddPdfResult['kind'], string> = {
  ADDED: 'PDF added',
  NOT_A_PDF: "That file isn't a PDF – choose another",
  TOO_LARGE: `That file is over ${prettyBytes(MAX_ADDED_PDF_BYTES)} – choose a smaller one`,
};

function showResult(result: AddPdfResult | null): void {
  if (result) showToast(result.kind === 'ADDED' ? 'success' : 'error', RESULT_MESSAGES[result.kind]);
}

/** The ways to get a manual that the catalogue lacks. */
export function AddManualButtons({ boilerModel }: { boilerModel: BoilerModel }): ReactElement {
  const addMutation = useAddPdf(boilerModel.id);
  const openWebPage = useOpenWebPage();
  const literatureUrl = getLiteratureUrl(boilerModel.manufacturer);

  return (
    <>
      {literatureUrl !== null && (
        <Button
          icon="open-in-new"
          label={`${boilerModel.manufacturer} manuals`}
          accessibilityHint="Opens the manufacturer's website"
          onPress={() => openWebPage(literatureUrl)}
        />
      )}
      <Button
        icon="file-plus-outline"
        label="Add a PDF"
        isBusy={addMutation.isPending}
        onPress={() => addMutation.mutate(undefined, { onSuccess: showResult })}
      />
      <AttachPdfButton boilerModel={boilerModel} />
    </>
  );
}
