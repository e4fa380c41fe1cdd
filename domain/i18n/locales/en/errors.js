export default {
  errors: {
    not_found_memory: 'This memory has been deleted or is no longer shared with you.',
    not_found_route: 'This link does not lead anywhere in Minnebo.',
    forbidden: 'You cannot do that in this journal.',
    body_required: 'Write a few words first.',
    text_too_long: 'This is {{length}} characters long. The limit is {{maxLength}}.',
    confirmation_mismatch: 'That does not match “{{expectedText}}”.',
  },
};
