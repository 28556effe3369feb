// Hermes has no Intl.PluralRules, which Lingui's plurals call.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
