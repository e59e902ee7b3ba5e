/** A new page also drops the state that caused the crash. The first screen is the safest one. */
export function recover() {
  window.location.assign('/');
}
