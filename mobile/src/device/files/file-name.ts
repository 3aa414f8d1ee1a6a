// A name can take 255 bytes, and a character up to four.
const LONGEST_STEM = 60;

const MIME_TYPES: Record<string, string> = {
  '.png': 'image/png',
  '.pdf': 'application/pdf',
  '.zip': 'application/zip',
};

function extensionOf(fileName: string): string {
  return /\.\w+$/.exec(fileName)?.[0] ?? '';
}

/** Android offers apps by a file's type, and expo-file-system finds none for a name with a space in it. */
export function mimeTypeOf(fileName: string): string | undefined {
  return MIME_TYPES[extensionOf(fileName)];
}

/** A name that may hold a user's text, made fit for a file on any phone or computer. The extension stays. */
export function safeFileName(fileName: string): string {
  const extension = extensionOf(fileName);
  const words = fileName.slice(0, fileName.length - extension.length).split(/[\s\p{Cc}\p{Cs}./\\:*?"<>|#%^`[\]{}]+/u);
  const stem = [...words.join(' ').trim()].slice(0, LONGEST_STEM).join('').trim();

  return (stem || 'Reading Journal') + extension;
}
