import { Parser } from 'htmlparser2';

/** Decodes character references as in an attribute value, so `&region=` in a URL stays intact. */
export function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;

  let decodedText = text;
  const parser = new Parser({
    onattribute: (_name, value) => {
      decodedText = value;
    },
  });
  parser.end(`<meta content="${text.replaceAll('"', '&quot;')}">`);
  return decodedText;
}
