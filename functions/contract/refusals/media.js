export default {
  file_not_found: 'This file is not on the server, or is not shared with you.',
  file_too_large: 'The file is larger than the limit of %{limit} MB.',
  file_not_a_picture: 'A picture must be a JPEG, PNG, WebP or GIF file.',
  file_not_assigned: 'You were never assigned this survey, so you cannot send files to it.',
  file_conflict: 'The server already holds a different file under this id.',
  file_damaged: 'The file that arrived is not the one that was saved. Try again.',
  file_kept: 'This file cannot be removed from the server.',
};
