/** Props that tell a screen reader that a control ignores presses. */
export function useAriaDisabled(isDisabled: boolean) {
  return { "aria-disabled": isDisabled };
}
