export default function BackupSection() {
  return null;
}
