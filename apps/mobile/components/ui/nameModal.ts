/** Names the modal around a view, for a library that opens one without a name. Only browsers ask for it. */
export const nameModal: (view: unknown, name: string) => void = () => undefined;
