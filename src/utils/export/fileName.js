// Paths, URLs and file systems give these a meaning; the rest are controls and direction marks.
const UNSAFE = /[\s\\/:*?"<>|#%.^`[\]{}\u0000-\u001F\u007F-\u009F\u202A-\u202E\u2066-\u2069]+/g;

// At four bytes a code point, this keeps a name well under the usual 255 bytes.
const STEM_MAX = 50;

/** A file name from a user's title, in any script, that cannot point outside its folder. */
export function fileNameFor(title, extension, part) {
  const stem = [...title.replace(UNSAFE, '-')]
    .slice(0, STEM_MAX)
    .join('')
    .replace(/^-+|-+$/g, '');
  return `${stem || 'palette'}${part ? `-${part}` : ''}.${extension}`;
}
