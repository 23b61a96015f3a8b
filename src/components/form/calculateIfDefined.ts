/** Returns `calculate(inputs)`, or `undefined` if one of `inputs` is `undefined`. */
export function calculateIfDefined<Inputs extends object, Result>(
  inputs: Inputs,
  calculate: (inputs: { [Key in keyof Inputs]: Exclude<Inputs[Key], undefined> }) => Result,
): Result | undefined {
  if (Object.values(inputs).includes(undefined)) return undefined;
  return calculate(inputs as Parameters<typeof calculate>[0]);
}
