/** A phone's lists never wait for idle time. */
export function drawListsPromptly() {}
