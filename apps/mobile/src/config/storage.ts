/** Starts every `keyValue` key that belongs to the signed-in person. These go when the session ends. */
export const PRIVATE = "private:";
