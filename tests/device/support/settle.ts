/** Lets every promise that needs no timer or network run to its end. */
export const settle = () => new Promise((resolve) => setTimeout(resolve));
