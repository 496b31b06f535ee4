import { compact } from 'es-toolkit';
import prettyBytes from 'pretty-bytes';
import { formatCount } from '@/utils/text/format-count';
import type { DocumentKind } from './catalogue-document';
import type { ManufacturerDocuments } from './downloads-overview';
import { isOutdated, type DownloadFailure, type LibraryDocument } from './library-document';

const KIND_LABELS: Record<DocumentKind, string> = {
  installation: 'Installation manual',
  service: 'Service manual',
  user: 'User instructions',
  guide: 'Guide',
};

const FAILURE_ADVICE: Record<DownloadFailure, string> = {
  NETWORK: "The connection dropped or the server didn't answer. Check your signal, then retry.",
  INTERRUPTED: 'It stopped before it had finished. Retry, and keep Flueprint open.',
  INVALID_FILE: "What arrived wasn't this manual. If the Wi-Fi has a sign-in page, sign in, then retry.",
  STORAGE_FULL: "There isn't enough storage on this phone. Free some space, then retry.",
  FILE_MISSING: 'The file is no longer on this phone. Retry to download it again.',
};

const DELETION_NOTES: Record<LibraryDocument['origin'], string> = {
  catalogue: 'You can download it again.',
  withdrawn: "It has left the catalogue, so you can't download it again.",
  added: 'Your original file stays where it is.',
};

/** Example: "Installation manual · 4.2 MB". */
export function formatKindAndSize({ origin, kind, sizeBytes }: LibraryDocument): string {
  const fallbackLabel = origin === 'added' ? 'Added by you' : 'PDF';
  return `${kind ? KIND_LABELS[kind] : fallbackLabel} · ${prettyBytes(sizeBytes)}`;
}

/** Example: "12 manuals · 84 MB". */
export function formatCountAndSize({ documents, totalBytes }: ManufacturerDocuments): string {
  return `${formatCount(documents.length, 'manual')} · ${prettyBytes(totalBytes)}`;
}

/** What happens or what to do next; null when the state needs no explanation. */
export function getStatusDetail(document: LibraryDocument, isOnline: boolean): string | null {
  const { origin, downloadState, failure } = document;
  if (origin === 'added') return failure && 'The file is no longer on this phone. Add the PDF to the boiler again.';
  const sentences = [
    failure && FAILURE_ADVICE[failure],
    downloadState === 'queued' && !isOnline && "It's queued, and will download when you're back online.",
    isOutdated(document) && 'You can still read the older version.',
  ];
  return compact(sentences).join(' ') || null;
}

export function describeDeletion({ title, origin }: LibraryDocument): string {
  return `“${title}” will be deleted from Flueprint, for every boiler it covers. ${DELETION_NOTES[origin]}`;
}

export function describeDetachment({ title, origin }: LibraryDocument): string {
  return `“${title}” will be removed from this model. Other models that use it keep it. ${DELETION_NOTES[origin]}`;
}
