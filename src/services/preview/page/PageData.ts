import type { JsonLdNode } from './jsonLd';

export type Attributes = Partial<Record<string, string>>;

/** What one pass over a page collects. Character references are not yet decoded. */
export interface PageData {
  /**
   * The first non-empty value of each lower-case meta name, such as `og:title`. Other sources have
   * a prefix: `document:title`, `document:base`, `link:image_src`, `itemprop:author`, and
   * `shreddit-post:author` for the attributes of Reddit's post element.
   */
  values: Map<string, string>;
  jsonLdNodes: JsonLdNode[];
  /** The source of each inline script other than JSON-LD, and the `src` of each external one. */
  scripts: string[];
  formActions: string[];
  hasPasswordField: boolean;
  /** The visible text of a short page; null once it exceeds MAX_SHORT_TEXT_LENGTH. */
  shortText: string | null;
}
