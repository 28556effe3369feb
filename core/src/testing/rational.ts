/** An exact fraction on BigInt, which shares no code with the arithmetic that it checks. */
export class Rational {
  private readonly top: bigint;
  private readonly bottom: bigint;

  private constructor(top: bigint, bottom: bigint) {
    this.top = bottom < 0n ? -top : top;
    this.bottom = bottom < 0n ? -bottom : bottom;
  }

  /** Throws on anything but plain digits, such as an exponent. */
  static of(decimal: string): Rational {
    const [whole = '', fraction = ''] = decimal.split('.');
    return new Rational(BigInt(whole + fraction), 10n ** BigInt(fraction.length));
  }

  plus(other: Rational): Rational {
    return new Rational(this.top * other.bottom + other.top * this.bottom, this.bottom * other.bottom);
  }

  minus(other: Rational): Rational {
    return this.plus(new Rational(-other.top, other.bottom));
  }

  times(other: Rational): Rational {
    return new Rational(this.top * other.top, this.bottom * other.bottom);
  }

  over(other: Rational): Rational {
    return new Rational(this.top * other.bottom, this.bottom * other.top);
  }

  compare(other: Rational): -1 | 0 | 1 {
    const difference = this.minus(other).top;
    return difference < 0n ? -1 : difference > 0n ? 1 : 0;
  }

  equals(decimal: string): boolean {
    return this.compare(Rational.of(decimal)) === 0;
  }

  /** For an amount that needed a division. */
  isWithin(tolerance: Rational, decimal: string): boolean {
    const difference = this.minus(Rational.of(decimal));
    return difference.compare(tolerance) <= 0 && Rational.of('0').minus(difference).compare(tolerance) <= 0;
  }

  /** Of a positive value. */
  floorTo(places: number): Rational {
    const scale = 10n ** BigInt(places);
    return new Rational((this.top * scale) / this.bottom, scale);
  }

  isWhole(): boolean {
    return this.top % this.bottom === 0n;
  }

  /** For ratios, which are floats. */
  isNear(value: number): boolean {
    const approximate = Number((this.top * 10n ** 30n) / this.bottom) / 1e30;
    return Math.abs(approximate - value) <= 1e-12 * Math.abs(approximate) + 1e-29;
  }
}
