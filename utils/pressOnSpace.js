/** An onKeyDown for checkboxes and radios: on the web, Pressable takes Space only for buttons. */
export const pressOnSpace = (press) => (event) => {
  if (event.key !== ' ') return;
  event.preventDefault();
  press();
};
