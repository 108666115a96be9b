import { cleanTitle } from './cleanTitle';
import { findUrlSpans } from './findUrlSpans';

/** Matches a line that an app adds, such as `Shared via the Google app` or `via @YouTube`. */
const SIGNATURE_LINE_PATTERN =
  /^(?:shared (?:via|from|with)|sent (?:from|via)|(?:get|download) the .{0,30}app\b|via @|enviado desde|compartido (?:desde|a través)|gesendet (?:von|mit)|von meinem .{0,30}gesendet|geteilt über|envoyé (?:de|depuis)|partagé (?:via|depuis)|надіслано (?:з|через))/i;

/** Matches the `Check out this video:` and `via @YouTube` around a title. */
const BOILERPLATE_PATTERN =
  /^(?:check (?:this|it) out|take a look(?=[:!.])|(?:check out|look at|watch) this(?: \w+)?)(?:[:!.] ?|$)| via @\w+$/gi;

/** Matches the separators at either end of `– Best dal: (`. */
const EDGE_SEPARATOR_PATTERN = /^(?:[\s\-–—|:;,·•>)\]*]|\.(?!\w))+|[\s\-–—|:;,·•<([*]+$/g;

/** Matches `"Best dal"` and `[Best dal]`, and captures the enclosed text. */
const ENCLOSED_TEXT_PATTERN = /^["“„«[]([^"“”«»[\]]*)["”“»\]]$/;

/** Matches `Watch "Best dal" on YouTube`, and captures the title. */
const SHARE_TEMPLATE_PATTERN = /^(?:Watch|Listen to|Read) ["“](.+)["”] on \w+$/;
/** Matches a letter or digit of any script, such as `ї`. */
const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

function cleanLine(line: string): string {
  const title = cleanTitle(line)
    .replace(BOILERPLATE_PATTERN, '')
    .replace(EDGE_SEPARATOR_PATTERN, '')
    .replace(SHARE_TEMPLATE_PATTERN, '$1')
    .replace(ENCLOSED_TEXT_PATTERN, '$1');
  return ALPHANUMERIC_PATTERN.test(title) && !SIGNATURE_LINE_PATTERN.test(title) ? title : '';
}

/** Returns the text around the links of `text` as a title, or null when it says nothing. */
export function suggestTitle(text: string): string | null {
  const spans = findUrlSpans(text);
  const gapStarts = [0, ...spans.map(span => span.end)];
  const lines = gapStarts.flatMap((start, index) =>
    text.slice(start, spans[index]?.start).split('\n')
  );
  return cleanTitle(lines.map(cleanLine).join(' ')) || null;
}
