import { PDFDocument } from 'pdf-lib';

/** A PDF with one page for each text. An empty text gives a page with none, as in a scan. */
export async function drawPdf(pageTexts: string[]): Promise<PDFDocument> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const text of pageTexts) pdf.addPage().drawText(text, { x: 40, y: 780, size: 11, lineHeight: 16 });
  return pdf;
}
