export default function LettersTile() {
  return null;
}
