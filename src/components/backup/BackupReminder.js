export default function BackupReminder() {
  return null;
}
