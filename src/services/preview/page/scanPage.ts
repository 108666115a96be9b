import { Parser } from 'htmlparser2';

import { createMicrodataReader } from './createMicrodataReader';
import { parseJsonLd } from './jsonLd';
import type { Attributes, PageData } from './PageData';
import { recordElement, recordText, recordValue } from './recordElement';

const RAW_TEXT_TAG_NAMES = new Set(['script', 'style', 'title']);

/** Bounds the calls to `isComplete`, each of which reads every node collected so far. */
const MAX_JSON_LD_SCRIPTS = 20;

/**
 * Collects the metadata of `html` in one pass, without a DOM. Within the body, the pass ends as
 * soon as `isComplete` accepts what has been collected.
 */
export function scanPage(html: string, isComplete: (page: PageData) => boolean): PageData {
  const page: PageData = {
    values: new Map(),
    jsonLdNodes: [],
    scripts: [],
    formActions: [],
    hasPasswordField: false,
    shortText: '',
  };
  let depth = 0;
  let svgDepth = 0;
  let jsonLdScriptCount = 0;
  let isInBody = false;
  let rawTextElement: { attributes: Attributes; text: string } | null = null;

  const stopIfComplete = (): void => {
    if (isInBody && isComplete(page)) parser.pause();
  };

  const microdataReader = createMicrodataReader((key, value) => {
    const previousValueCount = page.values.size;
    recordValue(page, key, value);
    if (page.values.size > previousValueCount) stopIfComplete();
  });

  const recordRawText = (tagName: string, attributes: Attributes, text: string): void => {
    if (tagName === 'title' && svgDepth === 0) recordValue(page, 'document:title', text);
    if (tagName !== 'script') return;

    if (!attributes.type?.includes('ld+json')) {
      page.scripts.push(text);
    } else if (jsonLdScriptCount++ < MAX_JSON_LD_SCRIPTS) {
      page.jsonLdNodes = page.jsonLdNodes.concat(parseJsonLd(text));
      stopIfComplete();
    }
  };

  const parser = new Parser(
    {
      onopentag(tagName, attributes) {
        depth += 1;
        recordElement(page, tagName, attributes);
        if (attributes.itemprop || attributes.itemtype)
          microdataReader.openElement(attributes, depth);
        if (RAW_TEXT_TAG_NAMES.has(tagName)) rawTextElement = { attributes, text: '' };
        if (tagName === 'svg') svgDepth += 1;
        if (tagName === 'body' && !isInBody) {
          isInBody = true;
          stopIfComplete();
        }
      },
      ontext(text) {
        if (rawTextElement) {
          rawTextElement.text += text;
        } else {
          recordText(page, text);
          microdataReader.addText(text);
        }
      },
      onclosetag(tagName) {
        if (rawTextElement) recordRawText(tagName, rawTextElement.attributes, rawTextElement.text);
        rawTextElement = null;
        if (tagName === 'svg') svgDepth -= 1;
        microdataReader.closeElement(depth);
        depth -= 1;
      },
    },
    // Without decoding, the tokenizer skips text and attribute values with a native search.
    { decodeEntities: false }
  );
  parser.end(html);
  return page;
}
