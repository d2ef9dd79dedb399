/** At four bytes a character, this and a suffix stay within the 255 bytes that file systems allow. */
const LONGEST = 60;

/** The user's title as a file name, without a suffix, that any file system or mail app will accept. */
export function safeFileName(title: string): string {
  const words = title.replace(/[^\p{L}\p{M}\p{N}.,()&+'_-]+/gu, ' ').replace(/^[. ]+/, '');
  const shortened = [...words].slice(0, LONGEST).join('');
  return shortened.replace(/[. ]+$/, '') || 'Foundation report';
}
