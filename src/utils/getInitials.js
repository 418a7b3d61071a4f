/** Returns the first character of the first and last word of `name`, in upper case. */
export function getInitials(name) {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  // Spreading splits by code point, which keeps an emoji's surrogate pair intact.
  return outerWords
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}
