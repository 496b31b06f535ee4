import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { useCancelDownloads, useEnqueueDownloads } from '@/hooks/documents/use-download-actions';
import { isDownloadPending, isOutdated, type LibraryDocument } from '@/utils/documents/library-document';

interface DownloadButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  document: LibraryDocument;
}

function getAction(document: LibraryDocument, cancelLabel: string): Pick<ButtonProps, 'label' | 'icon'> {
  if (isDownloadPending(document)) return { label: cancelLabel, icon: 'close' };
  if (document.downloadState === 'failed') return { label: 'Retry', icon: 'refresh' };
  return { label: isOutdated(document) ? 'Update' : 'Download', icon: 'download' };
}

export function DownloadButton({ document, variant, ...buttonProps }: DownloadButtonProps): ReactElement {
  const enqueueDownloads = useEnqueueDownloads();
  const cancelDownloads = useCancelDownloads();
  const isPending = isDownloadPending(document);
  const { label, icon } = getAction(document, variant === 'main' ? 'Cancel download' : 'Cancel');

  return (
    <Button
      label={label}
      aria-label={`${label}: ${document.title}`}
      icon={icon}
      variant={isPending ? 'secondary' : variant}
      {...buttonProps}
      onPress={() => (isPending ? cancelDownloads([document]) : enqueueDownloads([document]))}
    />
  );
}
