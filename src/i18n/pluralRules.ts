// Hermes has no Intl.PluralRules, and without it every language silently gets English plurals.
import "intl-pluralrules";
