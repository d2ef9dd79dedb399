export const readClipboard = async (): Promise<string> => navigator.clipboard.readText();
