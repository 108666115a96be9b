import type { Attributes } from './PageData';

/** Matches `author` and `author creator`. */
const AUTHOR_PROPERTY_PATTERN = /\b(?:author|creator|byArtist)\b/;

/** Matches `name` and `name headline`. */
const NAME_PROPERTY_PATTERN = /\bname\b/;

/** Matches `comment` and `https://schema.org/Answer`, whose authors are not the page's author. */
const REPLY_SCOPE_PATTERN = /^reviews?$|(?:comments?|answer)$/i;

const ITEM_PROPERTIES = new Set(['headline', 'image', 'thumbnailUrl']);

interface MicrodataReader {
  /** Takes an element that has `itemprop` or `itemtype`, and its nesting depth. */
  openElement(attributes: Attributes, depth: number): void;
  addText(text: string): void;
  closeElement(depth: number): void;
}

/** Reports the page's `itemprop:author` and ITEM_PROPERTIES to `onValue`. */
export function createMicrodataReader(
  onValue: (key: string, value?: string) => void
): MicrodataReader {
  let replyDepth: number | null = null;
  let authorDepth: number | null = null;
  let authorText = '';

  return {
    openElement({ itemprop = '', itemtype = '', content, href, src }, depth) {
      if (replyDepth !== null) return;

      const isAuthorName = authorDepth !== null && NAME_PROPERTY_PATTERN.test(itemprop);
      if (REPLY_SCOPE_PATTERN.test(itemprop || itemtype)) {
        replyDepth = depth;
      } else if (isAuthorName || AUTHOR_PROPERTY_PATTERN.test(itemprop)) {
        onValue('itemprop:author', content);
        authorDepth = depth;
        authorText = '';
      } else if (authorDepth === null && ITEM_PROPERTIES.has(itemprop)) {
        onValue(`itemprop:${itemprop}`, content ?? src ?? href);
      }
    },
    addText(text) {
      if (authorDepth !== null) authorText += text;
    },
    closeElement(depth) {
      if (depth === replyDepth) replyDepth = null;
      if (depth !== authorDepth) return;

      onValue('itemprop:author', authorText);
      authorDepth = null;
    },
  };
}
