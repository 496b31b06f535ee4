export interface PdfViewProps {
  uri: string;
}
