/** React remembers a chunk that failed to load, so only a new page helps. The first screen is the safest one. */
export function recover() {
  window.location.assign('/');
}
