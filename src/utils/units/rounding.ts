/** All rounding goes through this module, which removes floating-point error first. */

/** Returns 50 for 50.00000000000001, the binary result of 920 / 18.4. */
export function removeFloatError(value: number): number {
  return Number.isInteger(value) ? value : Number(value.toPrecision(12));
}

export function roundUp(value: number, increment = 1): number {
  return removeFloatError(Math.ceil(removeFloatError(value / increment)) * increment);
}

export function roundDown(value: number, increment = 1): number {
  return removeFloatError(Math.floor(removeFloatError(value / increment)) * increment);
}

/** Rounds half away from zero. Never returns negative zero. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const magnitude = Math.round(removeFloatError(Math.abs(value) * scale)) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function convertDollarsToCents(dollars: number): number {
  return roundToDecimals(dollars * 100, 0);
}

/** Compares `value >= minimum` without floating-point error. */
export function isAtLeast(value: number, minimum: number): boolean {
  return value >= minimum || removeFloatError(value) >= removeFloatError(minimum);
}
