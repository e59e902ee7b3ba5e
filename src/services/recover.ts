/** Starts the app's screens afresh after a crash. */
export function recover(renderAgain: () => Promise<void>) {
  void renderAgain();
}
