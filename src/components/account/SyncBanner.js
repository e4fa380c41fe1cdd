export default function SyncBanner() {
  return null;
}
