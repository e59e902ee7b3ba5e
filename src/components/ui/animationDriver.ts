/** Runs an animation off the JavaScript thread. */
export const animationDriver = { useNativeDriver: true };
