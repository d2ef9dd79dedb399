// In a browser react-native-svg only wraps these, at several times their cost.
export const G = 'g';
export const Path = 'path';
export const Text = 'text';
