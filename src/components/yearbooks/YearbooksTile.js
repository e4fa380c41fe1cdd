export default function YearbooksTile() {
  return null;
}
