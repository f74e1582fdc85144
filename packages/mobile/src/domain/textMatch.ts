export interface TextSpan {
  text: string;
  isMatch: boolean;
}

const WORD_SEPARATOR = /([\s.,'’/-]+)/;

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function getQueryWords(query: string): string[] {
  return foldText(query)
    .split(WORD_SEPARATOR)
    .filter(word => word !== '' && !WORD_SEPARATOR.test(word));
}

/** Marks each word prefix of `label` that is in `query`, ignoring accents. */
export function splitByMatches(label: string, query: string): TextSpan[] {
  const queryWords = getQueryWords(query).sort((a, b) => b.length - a.length);
  return label
    .split(WORD_SEPARATOR)
    .flatMap(word => {
      const prefix = queryWords.find(text => foldText(word).startsWith(text));
      const matchLength = prefix?.length ?? 0;
      return [
        { text: word.slice(0, matchLength), isMatch: true },
        { text: word.slice(matchLength), isMatch: false },
      ];
    })
    .filter(({ text }) => text !== '');
}
