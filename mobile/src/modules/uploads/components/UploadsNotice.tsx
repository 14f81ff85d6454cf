export function UploadsNotice() {
  return null;
}
