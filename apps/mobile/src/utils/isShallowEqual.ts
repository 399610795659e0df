/** For two lists, or two objects of one shape. */
export const isShallowEqual = <T extends object>(a: T, b: T): boolean =>
  Object.keys(a).length === Object.keys(b).length &&
  (Object.keys(a) as (keyof T)[]).every((key) => a[key] === b[key]);
