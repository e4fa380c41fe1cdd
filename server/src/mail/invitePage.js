import { renderButton, renderCode, renderDocument, renderParagraph } from './layout.js';

const TEXTS = {
  en: {
    title: 'You are invited',
    subtitle: "Someone close to you wants to share a child's memories.",
    buttonLabel: 'Open in Minnebo',
    instructions:
      'If the app does not open, install Minnebo on your phone and join with this code:',
    footer: 'An invite works once and lasts 7 days. Only invited family can see the journal.',
  },
  sv: {
    title: 'Du är inbjuden',
    subtitle: 'Någon som står dig nära vill dela ett barns minnen med dig.',
    buttonLabel: 'Öppna i Minnebo',
    instructions: 'Öppnas inte appen? Installera Minnebo på din telefon och ange den här koden:',
    footer:
      'En inbjudan gäller i 7 dagar och kan användas en gång. Bara de som är inbjudna kan se dagboken.',
  },
};

/** The page is public, so it names neither the child nor the sender. */
export function renderInvitePage({ language, inviteCode }) {
  const { title, subtitle, buttonLabel, instructions, footer } = TEXTS[language];
  const url = `minnebo://join?${new URLSearchParams({ code: inviteCode })}`;
  const contentHtml =
    renderButton({ label: buttonLabel, url }) +
    renderParagraph(instructions) +
    renderCode(inviteCode);
  return renderDocument({ language, title, subtitle, contentHtml, footer });
}
