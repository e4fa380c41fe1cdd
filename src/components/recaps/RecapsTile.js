export default function RecapsTile() {
  return null;
}
