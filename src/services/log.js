/**
 * Puts the cause of a failure in the device's own log (Console on iOS, Logcat on Android), where a
 * developer can read it. Users get plain words from the caller. Nothing leaves the device.
 */
export const logFailure = (task, cause) => console.warn(`Random Color: ${task} failed.`, cause);
