export default {
  errors: {
    not_found_memory: 'Minnet har raderats eller delas inte längre med dig.',
    not_found_route: 'Länken leder inte någonstans i Minnebo.',
    forbidden: 'Det kan du inte göra i den här dagboken.',
    body_required: 'Skriv några ord först.',
    text_too_long: 'Texten är {{length}} tecken lång. Gränsen är {{maxLength}}.',
    confirmation_mismatch: 'Det stämmer inte med ”{{expectedText}}”.',
  },
};
