const SYMBOL = '[¤¥¦¨ª¬¯±³¶¸¹¼¾÷†‡ˆ‰˜ƒ]';

/** What text looks like once some program has read or saved it in the wrong character set. */
const SIGNS = [
  // Characters that stand for a byte that could not be read.
  /[\uFFFD\u0080-\u009F]/,
  // UTF-8 taken for Western European: "BrontÃ«", "Donâ€™t".
  /[ÂÃ][¡-¿‰–œŸ]|[a-z][ÃÄÅ]|â€|ï»¿/,
  // Chinese, Japanese or Cyrillic taken for Western European: "Ð¡Íõ×Ó".
  /[¡-ÿ]{4}/,
  new RegExp(`${SYMBOL}[¡-ÿ]|[¡-ÿ‚]${SYMBOL}`),
  // Another Latin character set taken for Western European: "Stanis³aw", "RenŽ".
  new RegExp(`[A-Za-z](?:${SYMBOL}|[Ž‚])[a-z]|[a-z][ŽŸ]`),
  // A spreadsheet writes a question mark for each character that its format cannot hold.
  /(?:^| )\?\?/,
  // A formula that failed.
  /^#(?:NAME\?|REF!|VALUE!|N\/A)$/,
];

export function isGarbled(text: string): boolean {
  return SIGNS.some((sign) => sign.test(text));
}
