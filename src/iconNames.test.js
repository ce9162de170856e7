import {readdirSync, readFileSync} from 'node:fs';

import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import {TAB_ROUTES} from './navigation/routes';

// Each pattern matches source text whose string literals are icon names.
const ICON_EXPRESSION_PATTERNS = [
  /\b(?:icon|sideIcons)=(?:"[^"]+"|{[^}]+})/g,
  /<Icon\s+name=(?:"[^"]+"|{[^}]+})/g,
  /\bicon(?::| =) [^,}\n]+/g,
  /ICONS\w* = (?:{[^}]+}|\[[^\]]+\])/g,
];
// The operand of a comparison is not a name.
const NAME_PATTERN = /(?<!== )["']([a-z0-9-]+)["']/g;

function listIconNames(filePath) {
  const source = readFileSync(`${__dirname}/${filePath}`, 'utf8');
  return ICON_EXPRESSION_PATTERNS.flatMap(pattern => source.match(pattern) ?? []).flatMap(expression =>
    [...expression.matchAll(NAME_PATTERN)].map(([, name]) => name),
  );
}

test('every icon name in the source has a glyph', () => {
  const filePaths = readdirSync(__dirname, {recursive: true}).filter(path => /(?<!\.test)\.jsx?$/.test(path));

  const names = filePaths.flatMap(listIconNames);

  expect(names).toEqual(
    expect.arrayContaining(['qrcode', 'flashlight-off', 'minus', 'party-popper', 'alert']),
  );
  expect(names.filter(name => !(name in glyphMap))).toEqual([]);
});

test('every tab icon has an outline variant', () => {
  const names = TAB_ROUTES.map(({icon}) => `${icon}-outline`);

  expect(names.filter(name => !(name in glyphMap))).toEqual([]);
});
