/**
 * Control characters, lone surrogates, text direction overrides and the characters that Windows forbids. Also
 * `[`, `]` and `^`: expo-file-system leaves them unencoded, and Android's URI parser then throws.
 */
const UNSAFE_CHARACTER_PATTERN = /[\0-\x1f\x7f-\x9f\ud800-\udfff\u202a-\u202e\u2066-\u2069<>:"|?*[\]^]/gu;
/** File systems allow 255 bytes, of which the suffix needs some. */
const MAX_TITLE_BYTES = 200;

/** Makes any `title` safe as a file name, then appends `suffix`, such as ".pdf", unchanged. */
export function createFileName(title: string, suffix: string): string {
  const safeTitle = title
    .replace(/[/\\]/g, '-')
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    // A leading dot would hide the file.
    .replace(/^[. ]+/, '');
  return (truncateToBytes(safeTitle, MAX_TITLE_BYTES).trimEnd() || 'Document') + suffix;
}

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  const characters = Array.from(text).slice(0, maxBytes);
  while (encoder.encode(characters.join('')).length > maxBytes) characters.pop();
  return characters.join('');
}
