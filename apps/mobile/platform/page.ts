/** Sets up the page that the app runs in. A phone has none. */
export function preparePage(): void {}
