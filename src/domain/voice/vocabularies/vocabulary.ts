import type { DecimalSeparator } from '../../money/separators';

/** The number words of one language. Every string of words is a whitespace-separated list. */
export interface Vocabulary {
  /** Words that add their value: "twenty". */
  numbers: Record<number, string>;
  /** Words that multiply the number before them: "thousand". */
  scales: Record<number, string>;
  /** Words that divide the number before them: "quarters". */
  denominators: Record<number, string>;
  /** Currency subunits, by their count in one unit: "cents". */
  subunits: Record<number, string>;
  points: string;
  /** Words that are a decimal point only between two numbers: "tres con cincuenta". */
  prepositions: string;
  conjunctions: string;
  minusSigns: string;
  /** Words that have no effect inside an amount: "half a million". */
  fillers: string;
  /** Words of the lists above that are numeric only directly after a number word: "oh", "k". */
  dependentWords: string;
  /** Idioms and their literal forms, applied to the transcript after `foldText`. */
  idioms: [pattern: RegExp, replacement: string][];
  /** Whether "one fifty dollars" means 150. */
  hasImplicitHundreds: boolean;
  decimalSeparator: DecimalSeparator;
  /** The regions that use a dot although `decimalSeparator` is a comma. */
  dotDecimalRegions: string[];
}
