const MAX_BASE_NAME_LENGTH = 60;

/** Keeps letters of any script, and replaces what a file system or a URL would misread. */
export function createFileName(baseName: string, extension: string): string {
  const words = baseName.split(/[\s/\\:*?"'<>|#%&=+,;.·-]+/).filter(Boolean);
  const safeName = [...words.join('-')].slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${safeName || 'file'}.${extension}`;
}
