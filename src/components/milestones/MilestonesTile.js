export default function MilestonesTile() {
  return null;
}
