export type TextPart = { text: string; url: string | null };

const LINK_PATTERN = /(\b(?:https?:\/\/|www\.)[^\s<>"]+)/i;
const TRAILING_PUNCTUATION = /[.,:;!?'»”’،؟\]]$/;

function hasUnmatchedParenthesis(link: string): boolean {
  return link.endsWith(")") && link.split(")").length > link.split("(").length;
}

/** Punctuation that ends the sentence is not part of the address. */
function trimLink(candidate: string): string {
  let link = candidate;
  while (TRAILING_PUNCTUATION.test(link) || hasUnmatchedParenthesis(link)) {
    link = link.slice(0, -1);
  }
  return link;
}

function splitCandidate(candidate: string): TextPart[] {
  const link = trimLink(candidate);
  if (!LINK_PATTERN.test(link)) {
    return [{ text: candidate, url: null }];
  }
  // Keyboards capitalize the first letter of a message, and Android matches schemes by case.
  const url = /^www\./i.test(link)
    ? `https://${link}`
    : link.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  return [
    { text: link, url },
    { text: candidate.slice(link.length), url: null },
  ];
}

/** Splits `text` into plain parts and web links. Joined again, the parts equal `text`. */
export function splitLinks(text: string): TextPart[] {
  return text
    .split(LINK_PATTERN)
    .flatMap((part, index) =>
      index % 2 === 1 ? splitCandidate(part) : [{ text: part, url: null }],
    )
    .filter((part) => part.text !== "");
}
