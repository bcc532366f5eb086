// A note is only its label and hint, which the page draws.
export default { icon: 'information-circle-outline' };
