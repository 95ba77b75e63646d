import fc from 'fast-check';

fc.configureGlobal({ seed: 20270108 });

// Hermes lacks these, so code that depends on them must fail in Jest too.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.DisplayNames;
delete Intl.Segmenter;
delete Intl.Locale;
delete Intl.NumberFormat.prototype.formatToParts;
delete Array.prototype.toSorted;
delete String.prototype.isWellFormed;
delete String.prototype.toWellFormed;
