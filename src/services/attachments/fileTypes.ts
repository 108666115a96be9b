import type { Attachment } from '@/types/saveChildren';

interface FileType extends Pick<Attachment, 'kind' | 'mime'> {
  extension: string;
}

/** Only formats that the image component decodes have the kind `image`. */
const KNOWN_FILE_TYPES: readonly FileType[] = [
  { kind: 'image', mime: 'image/jpeg', extension: 'jpg' },
  { kind: 'image', mime: 'image/jpeg', extension: 'jpeg' },
  { kind: 'image', mime: 'image/png', extension: 'png' },
  { kind: 'image', mime: 'image/gif', extension: 'gif' },
  { kind: 'image', mime: 'image/webp', extension: 'webp' },
  { kind: 'image', mime: 'image/heic', extension: 'heic' },
  { kind: 'image', mime: 'image/heif', extension: 'heif' },
  { kind: 'image', mime: 'image/avif', extension: 'avif' },
  { kind: 'file', mime: 'application/pdf', extension: 'pdf' },
];

const UNKNOWN_MIME = 'application/octet-stream';
const UNKNOWN_EXTENSION = 'bin';

/** Captures `gp5` in `Solo.gp5`; rejects `README` and `notes./../vault`. */
const EXTENSION_PATTERN = /\.([a-z\d]{1,16})$/;

/** A known `mime` wins over the name, because iOS converts `IMG_1.HEIC` to JPEG when picking. */
export function resolveFileType(fileName: string, mime: string | null): FileType {
  const extension = EXTENSION_PATTERN.exec(fileName.toLowerCase())?.[1] ?? UNKNOWN_EXTENSION;
  const reportedMime = mime || UNKNOWN_MIME;
  const knownType = KNOWN_FILE_TYPES.find(type =>
    reportedMime === UNKNOWN_MIME ? type.extension === extension : type.mime === reportedMime
  );
  return knownType ?? { kind: 'file', mime: reportedMime, extension };
}
