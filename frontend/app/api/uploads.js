import { api } from './client';

// 5 MB can take this long on a slow mobile line.
const UPLOAD_TIMEOUT_MS = 180_000;

/** Sends a file from the PicturePicker as `kind`, and resolves to `{ id, url, thumbUrl }`. */
export function uploadFile(kind, file) {
  const form = new FormData();
  form.append('file', file.part);
  return api.post('/media', form, {
    params: { kind },
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
  });
}
