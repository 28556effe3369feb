// Stands in for global.css: Jest compiles no styles, so looks are checked in a browser. Only the colour
// tokens are loaded, for the parts that take them as values.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Uniwind } from 'uniwind';

const css = readFileSync(path.join(__dirname, '../../src/global.css'), 'utf8');
for (const [, theme, block] of css.matchAll(/@variant (\w+) \{([^}]+)\}/g)) {
  const tokens = [...block.matchAll(/(--[\w-]+): (.+);/g)].map(([, name, value]) => [name, value]);
  Uniwind.updateCSSVariables(theme, Object.fromEntries(tokens));
}
