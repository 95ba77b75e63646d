import { Decimal, QUOTIENT_DECIMALS } from './decimal';

/**
 * An exact intermediate result, with the method names of `Decimal`. Expressions use it so that
 * `1÷3×3` is exactly 1, and because native BigInt arithmetic is several times faster on Hermes.
 */
export class Fraction {
  /** `denominator` is positive. */
  private constructor(
    private readonly numerator: bigint,
    private readonly denominator: bigint,
  ) {}

  /** `text` is digits with an optional sign and an optional dot. */
  static fromText(text: string): Fraction {
    const dotIndex = text.indexOf('.');
    const decimals = dotIndex === -1 ? 0 : text.length - dotIndex - 1;
    return new Fraction(BigInt(text.replace('.', '')), getPowerOfTen(decimals));
  }

  static fromDecimal(value: Decimal): Fraction {
    return Fraction.fromText(value.toFixed());
  }

  plus(other: Fraction): Fraction {
    return new Fraction(
      this.numerator * other.denominator + other.numerator * this.denominator,
      this.denominator * other.denominator,
    );
  }

  times(other: Fraction): Fraction {
    return new Fraction(this.numerator * other.numerator, this.denominator * other.denominator);
  }

  /** `divisor` must not be zero. */
  div(divisor: Fraction): Fraction {
    if (divisor.numerator < 0n) return this.negated().div(divisor.negated());
    return new Fraction(this.numerator * divisor.denominator, this.denominator * divisor.numerator);
  }

  negated(): Fraction {
    return new Fraction(-this.numerator, this.denominator);
  }

  isZero(): boolean {
    return this.numerator === 0n;
  }

  isGreaterThan(other: Fraction): boolean {
    return this.numerator * other.denominator > other.numerator * this.denominator;
  }

  /** Rounds half up to `decimals` places. */
  toFixed(decimals: number): string {
    const { numerator, denominator } = this;
    if (numerator < 0n) return `-${this.negated().toFixed(decimals)}`;
    const rounded = (numerator * getPowerOfTen(decimals) + (denominator >> 1n)) / denominator;
    const digits = rounded.toString().padStart(decimals + 1, '0');
    return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
  }

  toDecimal(): Decimal {
    return new Decimal(this.toFixed(QUOTIENT_DECIMALS));
  }
}

const powersOfTen: bigint[] = [];

function getPowerOfTen(exponent: number): bigint {
  return (powersOfTen[exponent] ??= BigInt('1'.padEnd(exponent + 1, '0')));
}
