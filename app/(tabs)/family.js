export default function FamilyRoute() {
  return null;
}
