/** The screen stays on for as long as there is any. */
export const awakeTags = new Set<string>();

afterEach(() => awakeTags.clear());

export const activateKeepAwakeAsync = async (tag: string) => void awakeTags.add(tag);
export const deactivateKeepAwake = async (tag: string) => void awakeTags.delete(tag);
