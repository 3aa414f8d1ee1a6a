// A name can take 255 bytes, and a character up to four.
const LONGEST_STEM = 60;

/** A name that may hold a user's text, made fit for a file on any phone or computer. The extension stays. */
export function safeFileName(fileName: string): string {
  const extension = /\.\w+$/.exec(fileName)?.[0] ?? '';
  const words = fileName.slice(0, fileName.length - extension.length).split(/[\s\p{Cc}\p{Cs}./\\:*?"<>|#%^`[\]{}]+/u);
  const stem = [...words.join(' ').trim()].slice(0, LONGEST_STEM).join('').trim();

  return (stem || 'Reading Journal') + extension;
}
