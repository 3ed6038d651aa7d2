import type { Report } from './reportTable';

const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f]+/g;
const SURROGATES_AND_NONCHARACTERS = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff\ufffe\uffff]/g;
/** Reserved on Windows or in file URIs. Expo leaves brackets unescaped, and Android then throws. */
const RESERVED_FILE_NAME_CHARACTERS = /[\s/\\:*?"<>|%#[\]]+/g;
/** Keeps the longest file name under 255 bytes of UTF-8. */
const MAX_FILE_NAME_PART_LENGTH = 30;

/** Returns `text` on one line, without the characters that XML cannot hold. */
export function sanitizeText(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(SURROGATES_AND_NONCHARACTERS, (match) => (match.length === 2 ? match : '\ufffd'));
}

/** Returns a name such as `Stack list - North District - 2027-01-10.xlsx`. */
export function createFileName(report: Report, extension: string): string {
  const parts = [report.table.name, ...report.fileNameParts].map((part) =>
    sanitizeText(part.slice(0, MAX_FILE_NAME_PART_LENGTH))
      .replace(RESERVED_FILE_NAME_CHARACTERS, ' ')
      .trim(),
  );
  return `${parts.filter(Boolean).join(' - ')}.${extension}`;
}
