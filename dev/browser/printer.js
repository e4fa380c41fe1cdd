/** A page cannot write a PDF, so the file holds the HTML, which the browser's Print command takes. */
export const printer = {
  printToPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
};
