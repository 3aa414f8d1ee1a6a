import { stopwords as english } from '@orama/stopwords/english';
import { stopwords as italian } from '@orama/stopwords/italian';
import { stopwords as portuguese } from '@orama/stopwords/portuguese';
import { stopwords as russian } from '@orama/stopwords/russian';
import isoLists from 'stopwords-iso' with { type: 'json' };

/** By ISO 639-1 code. In four languages stopwords-iso also drops words like "home", "night" and "friend". */
const LISTS = new Map<string, readonly string[]>(
  Object.entries({ ...isoLists, nb: isoLists.no, en: english, it: italian, pt: portuguese, ru: russian }),
);

/** What the lists, which were made for search engines, leave in: the small talk of any note about reading. */
const FILLERS = `
  actually almost along already also always another anyone anything around asked asking asks away back bit came come
  comes else enough especially even ever every everyone everything get gets getting go goes going gone got just keep
  keeps kept last later less let like lot lots made make makes making many maybe much never next nothing now oh ok okay
  put quite rather really said say saying says see seemed seems since someone something sometimes still take thing
  things think thinks though thought time times today told tomorrow tonight took upon want wanted wants way well went
  whether whole without yes yesterday yet hes shes thats theyre im ive
  one two three four five six seven eight nine ten eleven twelve twenty thirty forty fifty hundred thousand first second
  third twice half
  book books chapter chapters min mins minute minutes page pages read reading reads

  今天 今晚 昨天 明天 晚上 现在 已经 一直 一起 一下 一点 有点 非常 特别 真的 觉得 知道 没有 不会 不要 不能 可能 应该 最后 后来
  每次 每天 总是 里面 看到 看见 读到 读完 讲到 这本 本书 分钟 阅读 读 讲 问 听 想 爱 吃 走 找 指 学 变 成 完 真 太 挺 超 没 里 出 书 页 章 遍 次 天 两

  我們 你們 他們 她們 這個 那個 這樣 這裡 這本 本書 什麼 怎麼 為什麼 因為 然後 還是 還有 沒有 已經 覺得 時候 現在 最後 後來 特別
  開始 關於 雖然 閱讀 分鐘 這 個 們 說 讀 講 問 聽 愛 書 頁 會 還 過 著 給 讓 對 從 為 來 裡 沒 與 嗎 麼 後 時 兩 隻

  это её ещё очень сегодня`
  .trim()
  .split(/\s+/);

/** The stop-words of English, of Chinese, and of a language given by a tag such as "es" or "pt-BR". */
export function stopWordsFor(language: string): Set<string> {
  const [code = ''] = language.toLowerCase().split(/[-_]/);
  const stopWords = new Set([...FILLERS, ...['en', 'zh', code].flatMap((listed) => LISTS.get(listed) ?? [])]);

  // An English pronoun, but the French for a bear.
  if (code === 'fr') stopWords.delete('ours');
  return stopWords;
}
