let clipboard = '';

export async function setStringAsync(text: string) {
  clipboard = text;
  return true;
}

export const getStringAsync = async () => clipboard;
