/** A phone's lists already draw their next rows on a timer. */
export const drawListsPromptly = () => {};
