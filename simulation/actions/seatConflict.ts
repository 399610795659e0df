import { forEveryone } from "../offers";

export default forEveryone(({ store: { conflict }, isInForeground }) =>
  conflict && isInForeground
    ? [
        {
          name: "Leave it and join",
          weight: 10,
          crossing: "leaving",
          run: () => conflict.choose("leave"),
        },
        {
          name: "Return to my booth",
          weight: 4,
          isWayOn: true,
          run: () => conflict.choose("return"),
        },
      ]
    : [],
);
