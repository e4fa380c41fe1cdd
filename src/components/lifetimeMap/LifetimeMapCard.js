export default function LifetimeMapCard() {
  return null;
}
