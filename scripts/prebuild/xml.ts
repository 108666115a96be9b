import { readFileSync } from 'node:fs';

import { DomUtils, parseDocument } from 'htmlparser2';

export type XmlDocument = ReturnType<typeof parseDocument>;
type XmlElement = ReturnType<typeof DomUtils.getElementsByTagName>[number];

export function readXmlFile(filePath: string): XmlDocument {
  return parseDocument(readFileSync(filePath, 'utf8'), { xmlMode: true });
}

/** Searches all descendants of `parents`. */
export function findElements(parents: XmlDocument | XmlElement[], tagName: string): XmlElement[] {
  return DomUtils.getElementsByTagName(tagName, parents);
}

export function listAttributeValues(elements: XmlElement[], attributeName: string): string[] {
  return elements.flatMap(element => element.attribs[attributeName] ?? []);
}
