import { parseJson } from '@/utils/parsing/parseJson';

export type JsonLdNode = Partial<Record<string, unknown>>;

/** Matches the type of a page's main item, such as `NewsArticle`; rejects `WebSite`. */
const WORK_TYPE_PATTERN =
  /Article|Posting|Recipe|HowTo|Episode|Podcast|Music|Question|Course|Book|Movie/;

/** Matches `VideoObject` and `ItemPage`, which describe the page only when it has no work. */
const SECONDARY_TYPE_PATTERN = /(?:Video|Audio)Object|Page\b|CreativeWork/;

/** One item can be both an Article and a Recipe; later nodes describe related items. */
const MAX_NODES_PER_ITEM = 2;

function isNode(value: unknown): value is JsonLdNode {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function listNodes(value: unknown): JsonLdNode[] {
  return [value].flat().filter(isNode);
}

function hasType(node: JsonLdNode, typePattern: RegExp): boolean {
  return [node['@type']].flat().some(type => typeof type === 'string' && typePattern.test(type));
}

/** Returns the top-level, `@graph` and `mainEntity` nodes; never nested comments or reviews. */
export function parseJsonLd(text: string): JsonLdNode[] {
  return listNodes(parseJson(text))
    .flatMap(node => [node, ...listNodes(node['@graph'])])
    .flatMap(node => [node, ...(isNode(node.mainEntity) ? [node.mainEntity] : [])]);
}

/** Returns the nodes that can describe the page's item, the most specific first. */
function listItemNodes(nodes: JsonLdNode[]): JsonLdNode[] {
  return [
    ...nodes.filter(node => hasType(node, WORK_TYPE_PATTERN)).slice(0, MAX_NODES_PER_ITEM),
    ...nodes.filter(node => hasType(node, SECONDARY_TYPE_PATTERN)).slice(0, MAX_NODES_PER_ITEM),
  ];
}

/**
 * Returns the strings that the page's item has for `properties`. For a value that is a node, or an
 * `@id` reference to one, the string is that node's `nestedProperty`.
 */
export function listItemValues(
  nodes: JsonLdNode[],
  properties: string[],
  nestedProperty: 'name' | 'url' = 'name'
): string[] {
  const nodesById = new Map(nodes.filter(node => node['@id']).map(node => [node['@id'], node]));
  const resolveValue = (value: unknown): unknown =>
    isNode(value)
      ? (value[nestedProperty] ?? nodesById.get(value['@id'])?.[nestedProperty])
      : value;

  return listItemNodes(nodes)
    .flatMap(node => properties.flatMap(property => node[property]))
    .flatMap(resolveValue)
    .filter(value => typeof value === 'string');
}
