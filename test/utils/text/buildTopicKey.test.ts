import { buildTopicKey } from '@/utils/text/buildTopicKey';

test.each([
  ['Guitar', 'GUITAR'],
  ['Гітара', 'гітара'],
  ['Été', 'été'],
  ['Café', 'Cafe\u0301'],
  ['Straße', 'STRASSE'],
  ['STRAẞE', 'strasse'],
  ['ΟΔΟΣ', 'οδοσ'],
  ["М'ясо", 'мʼясо'],
  ['L’oignon', "l'oignon"],
  [' Hand \t tools ', 'Hand tools'],
  ['ＣＳＳ', 'css'],
])('%j and %j have the same key', (firstName, secondName) => {
  expect(buildTopicKey(firstName)).toBe(buildTopicKey(secondName));
});

test.each([
  ['año', 'ano'],
  ['мій', 'міи'],
  ['C++', 'C#'],
  ['Hand tools', 'Handtools'],
])('%j and %j have different keys', (firstName, secondName) => {
  expect(buildTopicKey(firstName)).not.toBe(buildTopicKey(secondName));
});
