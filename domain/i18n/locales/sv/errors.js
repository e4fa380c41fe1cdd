export default {
  errors: {
    not_found_memory: 'Minnet har raderats eller delas inte längre med dig.',
    not_found_route: 'Länken leder inte någonstans i Minnebo.',
    forbidden: 'Din roll i den här dagboken tillåter inte det.',
    body_required: 'Skriv några ord först.',
    text_too_long: 'Texten är {{length}} tecken lång. Gränsen är {{maxLength}}.',
    confirmation_mismatch: 'Det stämmer inte med ”{{expectedText}}”.',
  },
};
