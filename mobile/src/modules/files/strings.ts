import type { FileErrorCode } from '@tickover/contracts/files';

export const fileStrings = {
  sources: {
    camera: { label: 'Camera', action: 'Take a photo' },
    library: { label: 'Library', action: 'Choose from library' },
    pdf: { label: 'PDF', action: 'Attach a PDF' },
  },
  photo: 'photo {{position}}',
  open: 'Open {{label}}',
  remove: 'Remove {{label}}',
  viewerTitle: 'Photo {{position}} of {{total}}',
  cameraDenied: {
    title: 'Camera access is off',
    message: "You can allow it in your phone's settings, or choose a photo you've already taken.",
    action: 'Choose a photo',
  },
  pickFailed: "We couldn't add that. Try again, or choose another file.",
  openFailed: "We couldn't open that file. Check your signal and try again.",
  errors: {
    file_too_large: 'That file is too big. Choose one under 15 MB.',
    image_too_large: 'That photo is too big. Choose one under 50 megapixels.',
    unsupported_file: "We can't read that file. It may be damaged, or not a photo or PDF.",
    too_many_files: "There's no room for more files here. Remove one first.",
    entity_deleted: 'That has been deleted.',
    local_file_missing: 'That file is no longer on this phone.',
  } satisfies Record<FileErrorCode | 'local_file_missing', string>,
};
