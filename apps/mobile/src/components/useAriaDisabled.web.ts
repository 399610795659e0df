import { useLayoutEffect, useRef } from "react";

/** As a prop, react-native-web would also make the button `disabled`, which drops the focus. */
export function useAriaDisabled(isDisabled: boolean) {
  const ref = useRef<HTMLElement>(null);
  // After every render, since React rewrites the attribute when `disabled` changes.
  useLayoutEffect(() => {
    if (isDisabled) ref.current?.setAttribute("aria-disabled", "true");
    else ref.current?.removeAttribute("aria-disabled");
  });
  return { ref };
}
