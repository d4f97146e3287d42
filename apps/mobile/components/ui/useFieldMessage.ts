export function useFieldMessage(message: string | undefined): string | undefined {
  return message;
}
