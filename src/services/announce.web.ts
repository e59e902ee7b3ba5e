/** A browser reads out elements with the role `alert` or `status` by itself. */
export function announce(_text: string) {}
