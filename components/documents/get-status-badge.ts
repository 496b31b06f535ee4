import type { StatusBadgeProps } from '@/components/ui/status-badge';
import { isOutdated, type LibraryDocument } from '@/utils/documents/library-document';

export const WITHDRAWN_BADGE: StatusBadgeProps = {
  label: 'No longer in the catalogue',
  icon: 'alert',
  tone: 'warning',
};

const READY_BADGES: Record<LibraryDocument['origin'], StatusBadgeProps> = {
  catalogue: { label: 'Downloaded', icon: 'check-circle', tone: 'success' },
  added: { label: 'On this phone', icon: 'check-circle', tone: 'success' },
  withdrawn: WITHDRAWN_BADGE,
};

export function getStatusBadge(document: LibraryDocument, isOnline: boolean): StatusBadgeProps {
  switch (document.downloadState) {
    case 'none':
      return isOutdated(document)
        ? { label: 'Update available', icon: 'update', tone: 'warning' }
        : { label: 'Not downloaded', icon: 'cloud-outline' };
    case 'queued':
      return isOnline ? { label: 'Queued', icon: 'clock-outline' } : { label: 'Offline', icon: 'cloud-off-outline' };
    case 'downloading':
      return { label: 'Downloading', icon: 'download', tone: 'primary' };
    case 'ready':
      return READY_BADGES[document.origin];
    case 'failed':
      return {
        label: document.failure === 'FILE_MISSING' ? 'File missing' : 'Download failed',
        icon: 'alert-octagon',
        tone: 'error',
      };
  }
}
