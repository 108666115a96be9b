import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { TRANSLATIONS } from '@/i18n/createI18n';
import { LANGUAGES } from '@/types/appState';
import de from '@assets/locales/de.json';
import en from '@assets/locales/en.json';
import es from '@assets/locales/es.json';
import fr from '@assets/locales/fr.json';
import uk from '@assets/locales/uk.json';

const PERMISSION_PROMPTS = { en, uk, es, de, fr };

/** Matches `_few` in `saves.count_few`. */
const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
/** Matches `{{count, number}}` and `$t(vault.paste)`. */
const PLACEHOLDER_PATTERN = /\{\{.+?\}\}|\$t\(.+?\)/g;
/** Matches `vault.paste` in `$t(vault.paste)`. */
const NESTED_KEY_PATTERN = /(?<=\$t\().+?(?=\))/g;
/** Matches `App.tsx` and `limits.ts`. */
const SOURCE_FILE_PATTERN = /\.tsx?$/;
/** Matches `${purpose}` in a template literal, but not a call, which can hold a key. */
const SUBSTITUTION_PATTERN = /\$\{[^{}()]+\}/g;
/** Matches the content of `'vault.paste'`, and of `saves.purpose.*` between backticks. */
const KEY_LITERAL_PATTERN = /(?<=['`])[\w*]+(?:\.[\w*]+)+(?=['`])/g;
/** Matches `*.title`, but not `*.*`, which names no key in particular. */
const WORD_CHARACTER_PATTERN = /\w/;

const SOURCE_DIRECTORY = join(__dirname, '../../src');

function listMessages(node: object, prefix = ''): { key: string; text: string }[] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? { key: prefix + name, text: value }
      : listMessages(value, `${prefix}${name}.`)
  );
}

const listKeys = (node: object) =>
  listMessages(node)
    .map(({ key }) => key)
    .sort();
const getBaseKey = (key: string) => key.replace(PLURAL_SUFFIX_PATTERN, '');
const formatPlaceholders = (text: string) =>
  [...new Set(text.match(PLACEHOLDER_PATTERN))].sort().join();

/** Returns a pattern for each key in the source. A substitution matches within one segment. */
function listUsedKeyPatterns() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter(path => SOURCE_FILE_PATTERN.test(path))
    .map(path => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
    .flatMap(source => source.replace(SUBSTITUTION_PATTERN, '*').match(KEY_LITERAL_PATTERN) ?? [])
    .filter(literal => WORD_CHARACTER_PATTERN.test(literal))
    .map(literal => new RegExp(`^${literal.replaceAll('.', '\\.').replaceAll('*', '\\w+')}$`));
}

test('every key is used by a source file', () => {
  const usedKeyPatterns = listUsedKeyPatterns();

  const unusedKeys = listKeys(TRANSLATIONS.en)
    .map(getBaseKey)
    .filter(key => !usedKeyPatterns.some(pattern => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

describe.each(LANGUAGES)('locale %s', language => {
  const messages = listMessages(TRANSLATIONS[language]);
  const keys = listKeys(TRANSLATIONS[language]);

  test('has every English key, in each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = listKeys(TRANSLATIONS.en).flatMap(key =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map(category => `${getBaseKey(key)}_${category}`)
        : key
    );

    expect(keys).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders in every message', () => {
    const expectedPlaceholders = new Map(
      listMessages(TRANSLATIONS.en).map(({ key, text }) => [key, formatPlaceholders(text)])
    );

    const mismatches = messages.filter(({ key, text }) => {
      const englishKey = expectedPlaceholders.has(key) ? key : `${getBaseKey(key)}_other`;
      return formatPlaceholders(text) !== expectedPlaceholders.get(englishKey);
    });

    expect(mismatches).toEqual([]);
  });

  test('has no empty message', () => {
    expect(messages.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  test('nests only keys that exist', () => {
    const nestedKeys = messages.flatMap(({ text }) => text.match(NESTED_KEY_PATTERN) ?? []);

    expect(nestedKeys.filter(key => !keys.includes(key))).toEqual([]);
  });

  test('has every permission prompt', () => {
    expect(listKeys(PERMISSION_PROMPTS[language])).toEqual(listKeys(PERMISSION_PROMPTS.en));
  });
});
