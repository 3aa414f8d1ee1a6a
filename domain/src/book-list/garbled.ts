const SYMBOL = '[¤¥¦¨ª¬¯±³¶¸¹¼¾÷†‡ˆ‰˜ƒ]';

/** What text looks like once some program has read or saved it in the wrong character set. */
const SIGNS = [
  // Characters that stand for a byte that could not be read.
  /[\uFFFD\u0080-\u009F]/,
  // A spreadsheet writes a question mark for each character that its format cannot hold.
  /(?:^| )\?\?/,
  // UTF-8 taken for Western European: "Ã©tÃ©", "Donâ€™t".
  /[ÂÃ][¡-¿‰–œŸ]|â€|ï»¿/,
  // Chinese, Japanese or Cyrillic taken for Western European: "Ð¡Íõ×Ó", "‚®‚è", "Êîò".
  /[¡-ÿ‚ƒ]{4}|^[À-ÿ]{3}$/,
  new RegExp(`${SYMBOL}[¡-ÿ]|[¡-ÿ]${SYMBOL}`),
  // Another Latin character set taken for Western European: "Stanis³aw", "LŽon", "DonÕt", "Bront‘".
  new RegExp(`[A-Za-z](?:${SYMBOL}|[ŠŽŒŸ‚])[a-z]`),
  /[a-z][À-ÖØ-ÞŠŽŸ]|^[^‚]*[a-z]‘(?: |$)/,
];

export function isGarbled(text: string): boolean {
  return SIGNS.some((sign) => sign.test(text));
}
