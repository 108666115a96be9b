import type { Attributes, PageData } from './PageData';

/** Consent, login and challenge pages have less text than this. */
const MAX_SHORT_TEXT_LENGTH = 1_500;

/** Stores `value` under `key`, unless it is blank or `page` already has that key. */
export function recordValue(page: PageData, key?: string, value?: string): void {
  if (!key || !value?.trim()) return;

  const lowerCaseKey = key.toLowerCase();
  if (!page.values.has(lowerCaseKey)) page.values.set(lowerCaseKey, value);
}

export function recordText(page: PageData, text: string): void {
  if (page.shortText === null || text.trim() === '') return;

  const shortText = `${page.shortText} ${text.trim()}`;
  page.shortText = shortText.length <= MAX_SHORT_TEXT_LENGTH ? shortText : null;
}

/** Stores in `page` what the attributes of one element declare. */
export function recordElement(page: PageData, tagName: string, attributes: Attributes): void {
  switch (tagName) {
    case 'meta':
      recordValue(page, attributes.property, attributes.content);
      recordValue(page, attributes.name, attributes.content ?? attributes.value);
      recordValue(page, attributes['http-equiv'], attributes.content);
      break;
    case 'link':
      if (attributes.rel === 'image_src') recordValue(page, 'link:image_src', attributes.href);
      break;
    case 'base':
      recordValue(page, 'document:base', attributes.href);
      break;
    case 'script':
      if (attributes.src) page.scripts.push(attributes.src);
      break;
    case 'form':
      if (attributes.action) page.formActions.push(attributes.action);
      break;
    case 'input':
      if (attributes.type === 'password') page.hasPasswordField = true;
      break;
    case 'shreddit-post':
      for (const [name, value] of Object.entries(attributes)) {
        recordValue(page, `${tagName}:${name}`, value);
      }
  }
}
