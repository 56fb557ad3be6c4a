/** Expo gives a full disk no error code of its own, only the platform's text in the message. */
const DISK_FULL_PATTERNS = [
  // SQLITE_FULL, from expo-sqlite and from AsyncStorage on Android.
  /database or disk is full/i,
  // POSIX error 28, from Java's IOException and from NSPOSIXErrorDomain.
  /ENOSPC|No space left on device/i,
  // NSFileWriteOutOfSpaceError: its two descriptions and its debug form.
  /is out of space|there isn.t enough space|NSCocoaErrorDomain Code=640\b/i,
];

export function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    DISK_FULL_PATTERNS.some((pattern) => pattern.test(error.message)) ||
    isDiskFullError(error.cause)
  );
}
