import { buildCodeMessage } from './signInMessage.js';

const TEXT_BUILDERS = {
  en: (newEmail) => ({
    subject: 'Confirm your new address in Minnebo',
    title: 'Your code',
    subtitle: `Enter it in the app to change your account’s address to ${newEmail}.`,
    footer:
      'Nothing changes without the code. If you use Minnebo and did not ask for it, look under Settings, Account, Devices and sign out any that you do not recognise.',
  }),
  sv: (newEmail) => ({
    subject: 'Bekräfta din nya adress i Minnebo',
    title: 'Här är din kod',
    subtitle: `Skriv in den i appen för att byta kontots adress till ${newEmail}.`,
    footer:
      'Inget ändras utan koden. Om du använder Minnebo och inte har bett om den kan du gå till Inställningar, Konto, Enheter och logga ut dem du inte känner igen.',
  }),
};

/** Returns the nodemailer fields of the email that goes to both the current and the new address. */
export function buildEmailChangeMessage({ language, code, newEmail }) {
  return buildCodeMessage({ language, code, texts: TEXT_BUILDERS[language](newEmail) });
}
