// Each matches the empty place where a sentence starts.
const AFTER_LINE_BREAK = /(?<=\n)(?=\S)/;
const AFTER_SPACED_STOP = /(?<=[.!?…।]["'’”»)]{0,2} )(?<!\b(?:Mrs?|Ms|Dr|St|[A-Z])\. )(?![\s\p{Ll}])/u;
const AFTER_FULL_WIDTH_STOP = /(?<=[。！？][’”）」』]{0,2})(?![\s。！？’”）」』])/;

/** Each keeps the space that follows it, so joining them gives the text back. */
export function splitSentences(text: string): string[] {
  return text
    .split(AFTER_LINE_BREAK)
    .flatMap((line) => line.split(AFTER_SPACED_STOP))
    .flatMap((part) => part.split(AFTER_FULL_WIDTH_STOP));
}
